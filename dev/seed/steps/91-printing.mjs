const INVITATION = `Dear {{fullName|Sir or Madam}},

On **the first Friday of next month** we open our workshop to customers. We have kept two seats for {{organization|you}}, and would be glad to show you what we have been working on.

# The programme
- **10:00** Coffee, and a tour of the test hall
- **11:00** How the new sensors report wear before it causes downtime, shown on a running engine
- **12:30** Lunch with the engineers

Let me know at {{senderEmail}} whether you can come.

Kind regards,

{{senderName}}
{{workspace}}`;

export async function seed(context) {
  await context.clients.marketing.createRecord('templates', {
    kind: 'letter',
    name: 'Annual customer day',
    subject: 'Invitation to our customer day',
    body: INVITATION,
    shared: true,
  });
}
