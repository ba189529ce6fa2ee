package user

import (
	"log/slog"
	"time"
	_ "time/tzdata" // Time zones work on a host without a zone database.

	"github.com/google/uuid"

	"entente/server/internal/apperror"
	"entente/server/internal/database"
	"entente/server/internal/record"
)

const (
	defaultAttentionThresholdDays = 90
	defaultDigestHour             = 7
)

// Preferences holds the settings of the user whose id it has.
type Preferences struct {
	record.Base
	AttentionThresholdDays int                   `json:"attentionThresholdDays"`
	TimeZone               string                `json:"timeZone"`
	MutedNotificationKinds database.List[string] `json:"mutedNotificationKinds"`
	RemindersEnabled       bool                  `json:"remindersEnabled"`
	DigestEnabled          bool                  `json:"digestEnabled"`
	DigestHour             int                   `json:"digestHour"`
}

// TableName implements record.Model.
func (Preferences) TableName() string {
	return "preferences"
}

func newPreferences(userID uuid.UUID, timeZone string) *Preferences {
	return &Preferences{
		Base:                   record.Base{ID: userID},
		AttentionThresholdDays: defaultAttentionThresholdDays,
		TimeZone:               timeZone,
		RemindersEnabled:       true,
		DigestHour:             defaultDigestHour,
	}
}

func registerPreferences(store *record.Store) {
	record.Register(store, record.Entity[Preferences]{
		Name:      "preferences",
		Noun:      "setting",
		PrivateTo: "id",
		// PrivateTo already keeps everyone but the user from loading the record.
		Authorize: func(*record.Tx, record.Change[Preferences]) error { return nil },
		Validate: func(_ *record.Tx, change record.Change[Preferences]) error {
			if !IsValidTimeZone(change.Current.TimeZone) {
				return apperror.InvalidField("timeZone", "Choose a time zone from the list.")
			}
			return nil
		},
	})
}

// IsValidTimeZone reports whether name is an IANA time zone.
func IsValidTimeZone(name string) bool {
	_, err := time.LoadLocation(name)
	return err == nil && name != "" && name != "Local"
}

// LoadLocation returns a stored time zone, or UTC should the zone database no longer have it.
func LoadLocation(name string) *time.Location {
	location, err := time.LoadLocation(name)
	if err != nil {
		slog.Warn("load time zone", "name", name, "error", err)
		return time.UTC
	}
	return location
}
