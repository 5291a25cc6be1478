/** SQL for the list fields of message `m`, under the API's names. */
export const LIST_COLUMNS = `
  m.id, m.sender as "from", m.sender_name as from_name, m.subject, m.snippet,
  to_char(m.received_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') as received_at,
  m.read, m.has_attachments, m.code`;
