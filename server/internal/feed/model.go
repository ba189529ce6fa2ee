// Package feed follows the public feeds of contacts and organizations, and keeps their recent posts.
package feed

import (
	"time"

	"github.com/google/uuid"

	"entente/server/internal/database"
	"entente/server/internal/record"
)

// The values of Feed.Status.
const (
	StatusPending = "pending"
	StatusActive  = "active"
	StatusFailing = "failing"
	// StatusDead marks a feed that is fetched again only when a user asks for it.
	StatusDead = "dead"
)

// Feed belongs to either a contact or an organization.
type Feed struct {
	record.Base
	ContactID      *uuid.UUID `json:"contactId"`
	OrganizationID *uuid.UUID `json:"organizationId"`
	// URL is the address that the user chose to follow.
	URL           string            `json:"url"`
	Network       string            `json:"network" record:"derived"`
	Title         string            `json:"title" record:"derived"`
	Status        string            `json:"status" record:"derived"`
	StatusMessage string            `json:"statusMessage" record:"derived"`
	FailingSince  *database.Instant `json:"failingSince" record:"derived"`
}

// TableName implements record.Model.
func (Feed) TableName() string {
	return "feeds"
}

// Post is an item of a feed. An expired post keeps its row and ItemKey, so that it is not stored again.
type Post struct {
	record.Base
	FeedID      uuid.UUID        `json:"feedId"`
	ItemKey     string           `json:"-"`
	Title       string           `json:"title"`
	Text        string           `json:"text"`
	URL         string           `json:"url"`
	PublishedAt database.Instant `json:"publishedAt"`
}

// TableName implements record.Model.
func (Post) TableName() string {
	return "posts"
}

// schedule is the fetch state of a feed, which phones do not pull.
type schedule struct {
	TenantID uuid.UUID `gorm:"primaryKey"`
	FeedID   uuid.UUID `gorm:"primaryKey"`
	// FeedURL is where the feed was last read, or empty if it never was.
	FeedURL      string
	ETag         string `gorm:"column:etag"`
	LastModified string
	FailureCount int
	FetchedAt    *time.Time
	NextFetchAt  *time.Time
}

func (schedule) TableName() string {
	return "feed_schedules"
}
