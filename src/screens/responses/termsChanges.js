const FIELDS_BY_CHANGE = {
  date: ['date'],
  time: ['startTime', 'endTime', 'timeZone'],
  location: ['location'],
  kind: ['kind'],
  title: ['title'],
  description: ['description'],
  transport: ['transportOptions'],
  questions: ['questions'],
};

/** Names what differs between the signed `terms` and `event` as it is now. */
export function listTermsChanges(terms, event) {
  const isChanged = field =>
    JSON.stringify(terms[field]) !== JSON.stringify(event[field]);
  return Object.keys(FIELDS_BY_CHANGE).filter(change =>
    FIELDS_BY_CHANGE[change].some(isChanged),
  );
}
