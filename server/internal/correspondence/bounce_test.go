package correspondence_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"entente/server/internal/mailparse/mailtest"
	"entente/server/internal/testutil"
)

func TestPersonalMailCountsAsContactAtItsDate(t *testing.T) {
	f := createFixture(t)
	f.archiveMail(f.buildMailFrom(finnEmail, "1@kade"))
	assert.Equal(t, "2026-03-03T14:30:00.000Z", f.getLastActivityAt())
}

func TestDeletingMailRecomputesLastActivity(t *testing.T) {
	f := createFixture(t)
	f.DeleteRecord("correspondence", f.archiveMail(f.buildMailFrom(finnEmail, "1@kade")).GetID())
	assert.Nil(t, f.getLastActivityAt())
}

func TestAutoReplyNeitherFlagsNorCountsAsContact(t *testing.T) {
	f := createFixture(t)
	f.archiveMail(f.buildMailFrom(finnEmail, "1@kade", "Auto-Submitted: auto-replied"))
	assert.Empty(t, f.ListRecords("bounces"))
	assert.Nil(t, f.getLastActivityAt())
}

func TestDelayNoticeNeitherFlagsNorCountsAsContact(t *testing.T) {
	f := createFixture(t)
	assert.Equal(t, "delay", f.archiveMail(mailtest.BuildDeliveryReport("1@entente", finnEmail, "delayed", "4.2.2"))["kind"])
	assert.Empty(t, f.ListRecords("bounces"))
	assert.Nil(t, f.getLastActivityAt())
}

func TestHardBouncesFlagTheAddressOnce(t *testing.T) {
	f := createFixture(t)
	f.archiveMail(mailtest.BuildDeliveryReport("1@entente", finnEmail, "failed", "5.1.1"))
	f.archiveMail(mailtest.BuildDeliveryReport("2@entente", finnEmail, "failed", "5.1.1"))
	assert.Equal(t, []string{f.finn.GetID()}, testutil.PluckStrings(f.ListRecords("bounces"), "contactId"))
}

func TestHardBounceAsksWhetherThePersonHasLeft(t *testing.T) {
	f := createFixture(t)
	f.archiveMail(mailtest.BuildDeliveryReport("1@entente", finnEmail, "failed", "5.1.1"))
	expected := []string{"finn@kade.example no longer works. Have they left?"}
	assert.Equal(t, expected, testutil.PluckStrings(f.ListRecords("notifications"), "body"))
}

func TestLaterMailFromTheAddressClearsItsFlag(t *testing.T) {
	f := createFixture(t)
	report := mailtest.BuildDeliveryReport("1@entente", finnEmail, "failed", "5.1.1")
	f.archiveMail(append([]byte("Date: Mon, 2 Mar 2026 09:00:00 +0000\r\n"), report...))

	f.archiveMail(f.buildMailFrom(finnEmail, "2@kade"))

	assert.Empty(t, f.ListRecords("bounces"))
}
