package invitation

import (
	"context"
	"fmt"
	"log/slog"

	"entente/server/internal/apperror"
	"entente/server/internal/mailer"
	"entente/server/internal/record"
	"entente/server/internal/tenant"
	"entente/server/internal/user"
)

func (s *Service) mailCode(ctx context.Context, pending *invitation, code string) error {
	scope := s.store.Read(ctx)
	workspace, err := tenant.GetWorkspace(scope)
	if err != nil {
		return err
	}
	inviter, err := record.Get[user.User](scope, pending.InvitedBy)
	if err != nil {
		return err
	}
	message, err := mailer.BuildNotice(mailer.Notice{
		To:      mailer.Address{Name: pending.Name, Address: pending.Email},
		Subject: fmt.Sprintf("%s invited you to %s on Entente", inviter.Name, workspace.Name),
		Heading: "Join " + workspace.Name,
		Paragraphs: []string{
			fmt.Sprintf("%s has invited you to Entente, where %s keeps its relations and sales.", inviter.Name, workspace.Name),
			"Install the app and use the link below on your phone. Or open the app, set the server to " +
				s.publicURL + ", choose “I have an invitation” and enter this code.",
		},
		Code:   code,
		Link:   mailer.BuildAppLink("Open in Entente", "invitation", map[string]string{"code": code, "server": s.publicURL}),
		Footer: "The invitation is valid for seven days. If you weren't expecting it, you can ignore this message.",
	})
	if err != nil {
		return err
	}

	mailContext, cancel := context.WithTimeout(ctx, mailTimeout)
	defer cancel()
	if err := s.mailer.Send(mailContext, message); err != nil {
		slog.ErrorContext(ctx, "send invitation", "error", err)
		if mailer.GetFailureKind(err) == mailer.FailurePermanent {
			return apperror.InvalidField("email", "The mail server refused this address. Check it and try again.")
		}
		return apperror.Refused("mail_unavailable", "The invitation couldn't be sent. Try again in a moment.")
	}
	return nil
}
