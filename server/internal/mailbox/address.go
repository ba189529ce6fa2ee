package mailbox

import (
	"crypto/rand"
	"fmt"
	"slices"
	"strings"

	"entente/server/internal/correspondence"
	"entente/server/internal/mailparse"
	"entente/server/internal/record"
	"entente/server/internal/user"
)

// generateToken returns 100 random bits in the form that correspondence.SecretAddressPattern matches.
func generateToken() string {
	return "crm" + strings.ToLower(rand.Text()[:20])
}

// ensureArchiveAddress returns the caller's secret plus-address on the archive mailbox.
func ensureArchiveAddress(scope *record.Scope, archive *Mailbox) (string, error) {
	const statement = `
		INSERT INTO archive_tokens (tenant_id, user_id, token) VALUES (?, ?, ?)
		ON CONFLICT (tenant_id, user_id) DO UPDATE SET token = archive_tokens.token
		RETURNING token`
	var token string
	if err := scope.DB().Raw(statement, scope.Principal.TenantID, scope.Principal.UserID, generateToken()).Row().Scan(&token); err != nil {
		return "", fmt.Errorf("ensure archive token: %w", err)
	}
	return strings.Replace(archive.Address, "@", "+"+token+"@", 1), nil
}

func replaceToken(scope *record.Scope) error {
	err := scope.Table("archive_tokens").Where("user_id = ?", scope.Principal.UserID).Update("token", generateToken()).Error
	if err != nil {
		return fmt.Errorf("replace archive token: %w", err)
	}
	return nil
}

// findAddressOwner returns the active user to whose secret address message was sent, or nil.
func findAddressOwner(scope *record.Scope, message *mailparse.Message) (*user.User, error) {
	var tokens []string
	for _, email := range slices.Concat(message.EnvelopeRecipients, mailparse.ListEmails(message.ListRecipients())) {
		if match := correspondence.SecretAddressPattern.FindStringSubmatch(email); match != nil {
			tokens = append(tokens, match[1])
		}
	}
	if len(tokens) == 0 {
		return nil, nil
	}
	owners := scope.Table("archive_tokens").Select("user_id").Where("token IN ?", tokens)
	return record.FindFirst[user.User](scope, "active AND id IN (?)", owners)
}
