package app

import (
	"entente/server/internal/correspondence"
	"entente/server/internal/mailbox"
	"entente/server/internal/outgoingmail"
	"entente/server/internal/template"
)

type (
	correspondenceHandler = correspondence.Handler
	mailboxHandler        = mailbox.Handler
	outgoingMailHandler   = outgoingmail.Service
	templateHandler       = template.Handler
)

type mailHandlers struct {
	*correspondenceHandler
	*mailboxHandler
	*outgoingMailHandler
	*templateHandler
}

func (a *App) wireMail() (mailHandlers, error) {
	template.Register(a.Store)
	archive := correspondence.NewService(a.Store, a.Files, a.LastActivity)
	a.MailArchive = archive
	mailboxes, err := mailbox.NewService(mailbox.Dependencies{
		Config: a.Config, DB: a.DB, Redis: a.Redis, Store: a.Store, Jobs: a.Jobs, Archive: archive,
	})
	if err != nil {
		return mailHandlers{}, err
	}
	return mailHandlers{
		correspondenceHandler: correspondence.NewHandler(archive),
		mailboxHandler:        mailbox.NewHandler(mailboxes),
		outgoingMailHandler: outgoingmail.NewService(outgoingmail.Dependencies{
			Store: a.Store, Files: a.Files, Mailer: a.Mailer, Jobs: a.Jobs, Archive: archive, Mailboxes: mailboxes,
		}),
		templateHandler: template.NewHandler(a.Store),
	}, nil
}
