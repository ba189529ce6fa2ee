package campaign

import (
	"fmt"
	"html"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"entente/server/internal/apperror"
	"entente/server/internal/mailbox"
	"entente/server/internal/mailer"
	"entente/server/internal/mailparse"
	"entente/server/internal/mergefield"
	"entente/server/internal/record"
	"entente/server/internal/template"
	"entente/server/internal/tenant"
	"entente/server/internal/user"
)

const htmlFooterFormat = `<p style="margin:32px 0 0;padding-top:12px;border-top:1px solid #e6e1f2;color:#6e6982;font-size:12px">` +
	`%s<br><a href="%s" style="color:#6e6982">Unsubscribe</a> from these e-mails.</p>`

// memberMail is the filled template for one member, without the footer.
type memberMail struct {
	member         Member
	organizationID *uuid.UUID
	values         mergefield.Values
	subject        string
	html           string
	text           string
}

// loadContent returns the text as it was at launch, or before launch the campaign's template.
func loadContent(reader record.Reader, campaign *Campaign) (*template.Template, error) {
	if campaign.isLaunched() {
		return &template.Template{Kind: template.KindEmail, Subject: campaign.MailSubject, Body: campaign.MailBody}, nil
	}
	var templates []template.Template
	// The template may be private to the colleague who chose it for the campaign.
	err := reader.GetScope().Table("templates").Where("id = ? AND deleted_at IS NULL", campaign.TemplateID).Find(&templates).Error
	if err != nil {
		return nil, fmt.Errorf("load template of campaign %s: %w", campaign.ID, err)
	}
	if len(templates) == 0 {
		return nil, apperror.Refused("no_template", "Choose an e-mail template for this campaign first.")
	}
	content := &templates[0]
	if content.Subject == "" {
		content.Subject = campaign.Name
	}
	return content, nil
}

// composeForMembers returns the mail of each member that matches selects.
func composeForMembers(reader record.Reader, campaign *Campaign, matches *gorm.DB) ([]memberMail, error) {
	members, err := loadMembers(matches)
	if err != nil || len(members) == 0 {
		return nil, err
	}
	content, err := loadContent(reader, campaign)
	if err != nil {
		return nil, err
	}
	targets := make([]template.Target, len(members))
	for index := range members {
		targets[index].ContactID = &members[index].ContactID
	}
	recipients, err := template.LoadValues(reader, targets)
	if err != nil {
		return nil, err
	}
	mails := make([]memberMail, len(members))
	for index, recipient := range recipients {
		subject, body := content.Fill(recipient.Values)
		mails[index] = memberMail{
			member: members[index], organizationID: recipient.OrganizationID, values: recipient.Values,
			subject: subject, html: body, text: mailparse.ConvertHTMLToText(body),
		}
	}
	return mails, nil
}

// envelope holds what all mails of one sender share.
type envelope struct {
	senderFields mailer.Message
	// imprint names the workspace and its postal address.
	imprint string
}

func loadEnvelope(reader record.Reader, sender *user.User) (envelope, error) {
	workspace, err := tenant.GetWorkspace(reader)
	if err != nil {
		return envelope{}, err
	}
	address := mergefield.FormatAddress(mergefield.Address{
		Street: workspace.Address, Postcode: workspace.Postcode, City: workspace.City, Region: workspace.Region,
	}, workspace.Country)
	imprint := strings.ReplaceAll(strings.TrimSpace(workspace.Name+"\n"+address), "\n", ", ")
	senderFields, err := mailbox.BuildSenderMessage(reader, sender)
	return envelope{senderFields: senderFields, imprint: imprint}, err
}

func (e envelope) buildMessage(mail memberMail, unsubscribeURL string) mailer.Message {
	message := e.senderFields
	message.To = []mailer.Address{{Name: mail.member.Name, Address: mail.member.Email}}
	message.Subject, message.MessageID = mail.subject, mail.member.MessageID
	message.TextBody = mail.text + "\n\n" + e.imprint + "\nUnsubscribe: " + unsubscribeURL + "\n"
	message.HTMLBody = mailparse.RemoveParagraphMargins(mail.html) +
		fmt.Sprintf(htmlFooterFormat, html.EscapeString(e.imprint), html.EscapeString(unsubscribeURL))
	message.Headers = map[string]string{
		"List-Unsubscribe":      "<" + unsubscribeURL + ">",
		"List-Unsubscribe-Post": "List-Unsubscribe=One-Click",
		"Precedence":            "bulk",
	}
	return message
}
