/** Recurring kinds of work, as [type, subject, duration in minutes, notes once it is done]. */
export const ACTIVITY_PATTERNS = [
  ['call', 'Quarterly check-in', 15, 'All sites are running. No open complaints.'],
  ['call', 'Introduction call', 30, 'They still log temperatures by hand, twice a day.'],
  ['call', 'Follow up on the quote', 15, 'The price is fine; the delivery date is the concern.'],
  ['call', 'Budget for next year', 30, 'Budgets are set in October. Call back before then.'],
  ['call', 'Question about an alert', 15, 'The threshold was too tight. Adjusted it together.'],
  ['call', 'Installation planning', 30, ''],
  ['meeting', 'Annual review', 60, 'Downtime is 18% lower. Open to a second location.'],
  ['meeting', 'Dashboard walkthrough', 45, 'Most interest in the weekly report and the export.'],
  ['meeting', 'Lunch', 90, 'A reorganization is coming; purchasing moves to head office.'],
  ['meeting', 'Requirements workshop', 120, 'Agreed on 40 measuring points for the first phase.'],
  ['meeting', 'Coffee at the trade fair', 30, ''],
  ['email', 'Send the case study', 15, ''],
  ['email', 'Share the meeting notes', 15, ''],
  ['email', 'Send the updated price list', 15, ''],
  ['task', 'Prepare the usage report', 45, 'Covers the last six months, per location.'],
  ['task', 'Check the contract end date', 15, 'Renews automatically, with three months’ notice.'],
  ['letter', 'Invitation to the customer day', 15, ''],
];

/**
 * The days around today, as [owner, days from today, time, minutes, type, subject, contact]. A type
 * that is not built in names a custom type. Those before today are overdue.
 */
export const PLANNED_ACTIVITIES = [
  ['sanne', -5, '11:00', 15, 'call', 'Ask for a reference', 'Tomás Blanco'],
  ['sanne', -3, '15:00', 30, 'task', 'Send the revised price list', 'Anouk Bakker'],
  ['sanne', -1, '16:00', 15, 'email', 'Share the security answers', 'Priya Banerjee'],
  ['sanne', 0, '10:00', 60, 'meeting', 'Contract review', 'Mira Okafor'],
  ['sanne', 0, '14:30', 30, 'call', 'Call about the pilot', 'Jonas Weber'],
  ['sanne', 0, '16:00', 45, 'task', 'Draft the renewal offer', 'Anouk Bakker'],
  ['sanne', 1, '09:30', 120, 'Site visit', 'Survey the container terminal', 'Maja Brandt'],
  ['sanne', 1, '15:00', 30, 'call', 'Introduce the new dashboard', 'Chloé Brun'],
  ['sanne', 2, '11:00', 60, 'Demo', 'Fleet monitoring demo', 'Amir Rahimi'],
  ['sanne', 2, '12:30', 90, 'meeting', 'Lunch', 'Wei Chen'],
  ['sanne', 3, '10:00', 60, 'meeting', 'Pilot results', 'Priya Banerjee'],
  ['sanne', 3, '14:00', 30, 'call', 'Catch up', 'Lotte de Wit'],
  ['sanne', 4, '09:00', 45, 'task', 'Prepare the steering meeting', 'Mira Okafor'],
  ['daan', -2, '13:30', 15, 'call', 'Confirm the delivery date', 'Elena Costa'],
  ['daan', 0, '11:30', 60, 'Demo', 'Cold chain demo', 'Anouk Bakker'],
  ['daan', 0, '15:30', 30, 'call', 'Partner update', 'Tomás Blanco'],
  ['daan', 1, '13:00', 60, 'meeting', 'Housing design review', 'Elena Costa'],
  ['daan', 3, '09:00', 120, 'Site visit', 'Inspect the pilot installation', 'Jonas Weber'],
  ['manager', 0, '13:00', 45, 'meeting', 'Portfolio introduction', 'Wei Chen'],
  ['manager', 2, '15:00', 60, 'meeting', 'Framework agreement', 'Mira Okafor'],
  ['marketing', 0, '09:30', 30, 'call', 'Interview for the case study', 'Chloé Brun'],
  ['admin', 0, '11:00', 30, 'task', 'Check the processing agreement', 'Priya Banerjee'],
];
