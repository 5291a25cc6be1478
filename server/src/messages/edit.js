// The inbox is locked before the message, as in delivery, so they cannot deadlock.
const revising = (edit, condition = 'true') => `
  with edited as (
    ${edit} where id = $2 and ${condition}
      and address_id = (select id from addresses where id = $1 for no key update)
    returning true
  )
  update addresses set revision = revision + 1
  where id = $1 and exists (select from edited)
  returning pg_notify('inbox_changed', id::text)`;

const MARK = revising('update messages set read = $3', 'read <> $3');
const DELETE = revising('delete from messages');

export const markMessage = ({db}, {addressId, id}, read) =>
  db.rows(MARK, [addressId, id, read]);

export const deleteMessage = ({db}, {addressId, id}) =>
  db.rows(DELETE, [addressId, id]);
