export const accessLog = `
create index audit_events_by_patient on audit_events (patient_id, seq) where patient_id is not null;
`
