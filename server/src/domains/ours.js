/** Those of `names` that are ours. A retired shared domain is, while it has addresses. */
export const oursAmong = async ({db, settings}, names) => {
  const ours = await db.rows(
    `select name from unnest($1::text[]) as name
     where name = any($2) or (
       select true from addresses
       where domain = name and not moved and private_domain_id is null
       order by local_part limit 1
     )`,
    [names, [...settings.SHARED_DOMAINS, settings.MX_HOST]],
  );
  return ours.map(({name}) => name);
};
