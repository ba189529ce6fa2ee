package starter

import (
	"strings"

	"entente/server/internal/template"
)

// Every body can be sent unchanged. An e-mail has no closing, because the user's signature follows it.
var templates = []template.Template{
	{
		Kind:    template.KindEmail,
		Name:    "Introduction",
		Subject: "An introduction from {{workspace}}",
		Body: joinHTMLParagraphs(
			"Dear {{firstName|Sir or Madam}},",
			"I am {{senderName}} of {{workspace}}, and I would like to hear what {{organization|your company}} is working on.",
			"Would a call of twenty minutes next week suit you?",
		),
	},
	{
		Kind:    template.KindEmail,
		Name:    "After a meeting",
		Subject: "Thank you for your time",
		Body: joinHTMLParagraphs(
			"Dear {{firstName|Sir or Madam}},",
			"Thank you for our conversation. I will come back to you on the points that we discussed.",
			"If anything comes up in the meantime, let me know.",
		),
	},
	{
		Kind:    template.KindEmail,
		Name:    "Proposal reminder",
		Subject: "Our proposal for {{saleTitle|your project}}",
		Body: joinHTMLParagraphs(
			"Dear {{firstName|Sir or Madam}},",
			"Have you had a chance to read our proposal? I am glad to go through it with you.",
		),
	},
	{
		Kind:    template.KindLetter,
		Name:    "Thank-you letter",
		Subject: "Thank you",
		Body: joinLetterParagraphs(
			"Dear {{fullName|Sir or Madam}},",
			"On behalf of everyone at {{workspace}}, thank you for your trust. We enjoy working with {{organization|you}}, and look forward to what comes next.",
			"If there is anything that we can do better, write to me at {{senderEmail}}.",
		),
	},
	{
		Kind:    template.KindLetter,
		Name:    "We are moving",
		Subject: "Our new address",
		Body: joinLetterParagraphs(
			"Dear {{fullName|Sir or Madam}},",
			"{{workspace}} is moving. Please note our new address:",
			"{{workspaceAddress}}",
		),
	},
	{
		Kind: template.KindLabel,
		Name: "Address labels",
		Body: "{{organization}}\n{{fullName}}\n{{addressBlock}}",
	},
	{
		Kind: template.KindLabel,
		Name: "Name badges",
		Body: "{{fullName}}\n{{roleTitle}}\n{{organization}}",
	},
}

// joinHTMLParagraphs separates paragraphs with an empty one, as the app's editor does.
func joinHTMLParagraphs(paragraphs ...string) string {
	return "<p>" + strings.Join(paragraphs, "</p><p><br></p><p>") + "</p>"
}

// joinLetterParagraphs appends the closing of a letter.
func joinLetterParagraphs(paragraphs ...string) string {
	return strings.Join(paragraphs, "\n\n") + "\n\nKind regards,\n\n{{senderName}}\n{{workspace}}"
}
