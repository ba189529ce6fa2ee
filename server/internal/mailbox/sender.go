package mailbox

import (
	"entente/server/internal/mailer"
	"entente/server/internal/record"
	"entente/server/internal/user"
)

// BuildSenderMessage returns a message that has only the sender's fields: their name, and their
// address as Reply-To. A connected archive mailbox becomes the envelope sender, so that bounces are
// read, and a second Reply-To, so that replies are.
func BuildSenderMessage(reader record.Reader, sender *user.User) (mailer.Message, error) {
	message := mailer.Message{FromName: sender.Name, ReplyTo: []mailer.Address{{Name: sender.Name, Address: sender.Email}}}
	archive, err := findMailbox(reader, nil)
	if archive != nil {
		message.EnvelopeFrom = archive.Address
		message.ReplyTo = append(message.ReplyTo, mailer.Address{Address: archive.Address})
	}
	return message, err
}
