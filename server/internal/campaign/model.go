// Package campaign holds campaigns, their members and their e-mailings, and the unsubscribe page.
// docs/reference/campaigns.md describes the states and the delivery guarantees.
package campaign

import (
	"github.com/google/uuid"

	"entente/server/internal/database"
	"entente/server/internal/record"
)

// Status is the state of a campaign as its users manage it.
type Status string

// MailingStatus is the state of a campaign's e-mailing.
type MailingStatus string

// PauseReason tells why a mailing is paused.
type PauseReason string

// The values of Status, MailingStatus and PauseReason.
const (
	StatusDraft  Status = "draft"
	StatusActive Status = "active"
	StatusClosed Status = "closed"

	MailingNone      MailingStatus = "none"
	MailingScheduled MailingStatus = "scheduled"
	MailingSending   MailingStatus = "sending"
	MailingPaused    MailingStatus = "paused"
	MailingFinished  MailingStatus = "finished"

	PausedByUser PauseReason = "user"
	// PausedByOutage is the one pause that ends by itself.
	PausedByOutage   PauseReason = "outage"
	PausedByRefusals PauseReason = "refusals"
	PausedByError    PauseReason = "error"
	PausedByRestore  PauseReason = "restore"
)

// Campaign is a group of contacts that are approached together, with at most one e-mailing.
type Campaign struct {
	record.Base
	Name        string         `json:"name"`
	Description string         `json:"description"`
	StartDate   database.Date  `json:"startDate"`
	EndDate     *database.Date `json:"endDate"`
	Status      Status         `json:"status"`
	QueryID     *uuid.UUID     `json:"queryId"`
	TemplateID  *uuid.UUID     `json:"templateId"`
	OwnerID     uuid.UUID      `json:"ownerId"`

	MailingStatus MailingStatus     `json:"mailingStatus" record:"derived"`
	PauseReason   PauseReason       `json:"pauseReason" record:"derived"`
	LaunchedAt    *database.Instant `json:"launchedAt" record:"derived"`
	SendAt        *database.Instant `json:"sendAt" record:"derived"`
	SenderID      *uuid.UUID        `json:"senderId" record:"derived"`
	Counts        database.Map[int] `json:"counts" record:"derived"`
	SkipCounts    database.Map[int] `json:"skipCounts" record:"derived"`

	// MailSubject and MailBody are the template as it was at launch.
	MailSubject string `json:"-"`
	MailBody    string `json:"-"`
	// BatchID identifies the one job that may send. Replacing or clearing it stops every other job.
	BatchID *uuid.UUID `json:"-"`
}

// TableName implements record.Model.
func (Campaign) TableName() string {
	return "campaigns"
}

func (c *Campaign) isLaunched() bool {
	return c.LaunchedAt != nil
}

func (c *Campaign) isCurrentBatch(batchID uuid.UUID) bool {
	return c.BatchID != nil && *c.BatchID == batchID
}

// pause stops the mailing, if a job is sending it or waiting to.
func (c *Campaign) pause(reason PauseReason) {
	if c.BatchID != nil {
		c.MailingStatus, c.PauseReason, c.BatchID = MailingPaused, reason, nil
	}
}

// MemberStatus is a member's response if there is one, and otherwise the state of their mail.
type MemberStatus string

// Reason tells why a member's mail was skipped, was deferred or failed.
type Reason string

// The values of MemberStatus and Reason.
const (
	MemberPending   MemberStatus = "pending"
	MemberSending   MemberStatus = "sending"
	MemberSent      MemberStatus = "sent"
	MemberFailed    MemberStatus = "failed"
	MemberSkipped   MemberStatus = "skipped"
	MemberResponded MemberStatus = "responded"
	MemberDeclined  MemberStatus = "declined"

	ReasonOptedOut        Reason = "opted_out"
	ReasonNoEmail         Reason = "no_email"
	ReasonAddressBounced  Reason = "address_bounced"
	ReasonContactDeleted  Reason = "contact_deleted"
	ReasonDeferred        Reason = "deferred"
	ReasonAddressRefused  Reason = "address_refused"
	ReasonMessageRefused  Reason = "message_refused"
	ReasonBounced         Reason = "bounced"
	ReasonDeliveryUnknown Reason = "delivery_unknown"
)

const (
	membersTable = "campaign_members"
	// membersUpdateName is announced when members change. They are not synced.
	membersUpdateName = "campaign-members"
)

// Member is a row of campaign_members, with the name of its contact.
type Member struct {
	ID                 uuid.UUID         `json:"id"`
	CampaignID         uuid.UUID         `json:"campaignId"`
	ContactID          uuid.UUID         `json:"contactId"`
	Name               string            `json:"name"`
	Email              string            `json:"email"`
	Status             MemberStatus      `json:"status"`
	StatusReason       Reason            `json:"statusReason"`
	SentAt             *database.Instant `json:"sentAt"`
	RespondedAt        *database.Instant `json:"respondedAt"`
	UnsubscribedAt     *database.Instant `json:"unsubscribedAt"`
	FollowUpActivityID *uuid.UUID        `json:"followUpActivityId"`

	SortKey      string `json:"-"`
	MessageID    string `json:"-"`
	AttemptCount int    `json:"-"`
}
