package feed_test

import (
	"fmt"
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"entente/server/internal/feed"
	"entente/server/internal/testutil"
)

// These tests run one at a time, because the fetch task takes the due feeds of every tenant.

type object = testutil.Object

// site is a loopback server whose answer a test changes.
type site struct {
	url      string
	mutex    sync.Mutex
	handler  http.HandlerFunc
	requests []*http.Request
}

func (s *site) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.requests = append(s.requests, request)
	s.handler(writer, request)
}

func (s *site) setHandler(handler http.HandlerFunc) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.handler = handler
}

func (s *site) listRequests() []*http.Request {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.requests
}

// respondWithItems serves the items numbered first to last; a higher number is newer.
func respondWithItems(first, last int) http.HandlerFunc {
	var items strings.Builder
	for number := first; number <= last; number++ {
		publishedAt := time.Date(2020, 1, number, 0, 0, 0, 0, time.UTC).Format(time.RFC1123Z)
		fmt.Fprintf(&items, "<item><guid>%d</guid><title>Post %[1]d</title><pubDate>%s</pubDate></item>", number, publishedAt)
	}
	return func(writer http.ResponseWriter, _ *http.Request) {
		writer.Header().Set("ETag", fmt.Sprintf(`"%d"`, last))
		_, _ = io.WriteString(writer, `<rss version="2.0"><channel><title>Kade news</title>`+items.String()+`</channel></rss>`)
	}
}

func respondWithStatus(status int) http.HandlerFunc {
	return func(writer http.ResponseWriter, _ *http.Request) { writer.WriteHeader(status) }
}

type fixture struct {
	*testutil.Tenant
	t         *testing.T
	site      *site
	contactID string
	feedID    string
}

func createFixture(t *testing.T, handler http.HandlerFunc) *fixture {
	t.Helper()
	f := &fixture{Tenant: testutil.CreateTenant(t), t: t, site: &site{handler: handler}}
	server := httptest.NewServer(f.site)
	t.Cleanup(server.Close)
	f.site.url = server.URL
	f.contactID = f.Sales.CreateRecord("contacts", object{"lastName": "Berg"}).GetID()
	return f
}

func (f *fixture) setFeedsEnabled(isEnabled bool) {
	f.Admin.UpdateRecord("workspaces", f.Admin.GetRecord("workspaces", f.ID.String()), object{"feedsEnabled": isEnabled})
}

// followSite returns a fixture whose feed has been fetched once.
func followSite(t *testing.T, handler http.HandlerFunc) *fixture {
	t.Helper()
	f := createFixture(t, handler)
	f.setFeedsEnabled(true)
	f.feedID = f.Sales.CreateRecord("feeds", object{"contactId": f.contactID, "url": f.site.url}).GetID()
	f.waitUntilFetched()
	return f
}

func (f *fixture) getFeed() object {
	return f.Sales.GetRecord("feeds", f.feedID)
}

func (f *fixture) waitUntilFetched() {
	for deadline := time.Now().Add(time.Minute); f.getFeed()["status"] == feed.StatusPending; time.Sleep(20 * time.Millisecond) {
		require.True(f.t, time.Now().Before(deadline), "the feed is still pending")
	}
}

// advanceClock moves the schedule into the past by duration and runs the fetch task.
func (f *fixture) advanceClock(duration time.Duration) {
	require.NoError(f.t, f.Server.DB.Exec(`UPDATE feed_schedules SET next_fetch_at = next_fetch_at - make_interval(secs => ?),
		fetched_at = fetched_at - make_interval(secs => ?) WHERE tenant_id = ?`, duration.Seconds(), duration.Seconds(), f.ID).Error)
	require.NoError(f.t, f.Server.Jobs.RunTask(f.t.Context(), feed.TaskFetch))
}

func (f *fixture) listTitles() []string {
	return testutil.PluckStrings(f.Sales.ListRecords("posts"), "title")
}

func TestFollowingFetchesThePosts(t *testing.T) {
	f := followSite(t, respondWithItems(1, 2))

	assert.Subset(t, f.getFeed(), object{"status": "active", "title": "Kade news", "network": "website"})
	assert.ElementsMatch(t, []string{"Post 1", "Post 2"}, f.listTitles())
}

func TestNoSiteIsContactedUntilAnAdminSwitchesFeedsOn(t *testing.T) {
	f := createFixture(t, respondWithItems(1, 1))
	f.feedID = f.Sales.CreateRecord("feeds", object{"contactId": f.contactID, "url": f.site.url}).GetID()

	f.advanceClock(2 * time.Hour)
	assert.Empty(t, f.site.listRequests())

	f.setFeedsEnabled(true)
	f.advanceClock(0)
	f.waitUntilFetched()
	assert.Len(t, f.site.listRequests(), 1)
}

func TestItemIsStoredOnce(t *testing.T) {
	f := followSite(t, respondWithItems(1, 2))
	f.site.setHandler(respondWithItems(2, 3))

	f.advanceClock(2 * time.Hour)

	assert.ElementsMatch(t, []string{"Post 1", "Post 2", "Post 3"}, f.listTitles())
}

func TestOnlyTheNewestPostsAreKept(t *testing.T) {
	f := followSite(t, respondWithItems(1, 30))
	f.site.setHandler(respondWithItems(1, 31))

	f.advanceClock(2 * time.Hour)

	assert.Len(t, f.listTitles(), 20)
	assert.Subset(t, f.listTitles(), []string{"Post 12", "Post 31"})
}

func TestUnchangedFeedGivesPhonesNothingToPull(t *testing.T) {
	f := followSite(t, respondWithItems(1, 2))
	expected := f.getFeed()
	f.site.setHandler(respondWithStatus(http.StatusNotModified))

	f.advanceClock(2 * time.Hour)

	assert.Equal(t, `"2"`, f.site.listRequests()[1].Header.Get("If-None-Match"))
	assert.Equal(t, expected, f.getFeed())
}

func TestRetryDelayDoubles(t *testing.T) {
	f := followSite(t, respondWithStatus(http.StatusInternalServerError))

	var requestCounts []int
	for range 3 {
		f.advanceClock(16 * time.Minute)
		requestCounts = append(requestCounts, len(f.site.listRequests()))
	}

	assert.Equal(t, []int{2, 2, 3}, requestCounts)
}

func TestRetryAfterPostponesTheRetry(t *testing.T) {
	f := followSite(t, func(writer http.ResponseWriter, _ *http.Request) {
		writer.Header().Set("Retry-After", "7200")
		writer.WriteHeader(http.StatusTooManyRequests)
	})

	f.advanceClock(time.Hour)

	assert.Len(t, f.site.listRequests(), 1)
}

func TestFeedIsDeadAfterTenFailuresAndKeepsItsPosts(t *testing.T) {
	f := followSite(t, respondWithItems(1, 1))
	f.site.setHandler(http.NotFound)

	for range 12 {
		f.advanceClock(25 * time.Hour)
	}

	assert.Len(t, f.site.listRequests(), 11)
	assert.Subset(t, f.getFeed(), object{"status": "dead", "statusMessage": "The site has no page at this address."})
	assert.Equal(t, []string{"Post 1"}, f.listTitles())
}

func TestRefreshRevivesADeadFeed(t *testing.T) {
	f := followSite(t, http.NotFound)
	require.Equal(t, "dead", f.getFeed()["status"])
	f.site.setHandler(respondWithItems(1, 1))
	f.advanceClock(2 * time.Minute)

	f.Marketing.Post("/feeds/"+f.feedID+"/refresh", nil).RequireStatus(http.StatusOK)
	f.waitUntilFetched()

	assert.Subset(t, f.getFeed(), object{"status": "active", "statusMessage": "", "failingSince": nil})
}

func TestRefreshIsRateLimited(t *testing.T) {
	f := followSite(t, respondWithItems(1, 1))

	f.Sales.Post("/feeds/"+f.feedID+"/refresh", nil).RequireStatus(http.StatusTooManyRequests)
}

func TestPostsAreHiddenAndRestoredWithTheirParent(t *testing.T) {
	f := followSite(t, respondWithItems(1, 1))
	for entity, id := range map[string]string{"feeds": f.feedID, "contacts": f.contactID} {
		f.Sales.DeleteRecord(entity, id)
		assert.Empty(t, f.listTitles(), entity)

		f.Sales.RestoreRecord(entity, id)
		assert.Equal(t, []string{"Post 1"}, f.listTitles(), entity)
	}
}

func TestInvalidFeedIsRefused(t *testing.T) {
	// Feeds stay switched off, so no address is contacted even if it were accepted.
	f := createFixture(t, http.NotFound)
	f.Sales.CreateRecord("feeds", object{"contactId": f.contactID, "url": f.site.url})

	for address, expected := range map[string]string{
		"javascript:alert(1)":  "Enter a valid web address.",
		"file:///tmp/feed.xml": "Enter a valid web address.",
		"linkedin.com/in/ana":  "This network doesn't publish a feed.",
		f.site.url + "/":       "This address is already followed.",
	} {
		assert.Equal(t, expected, f.Sales.Post("/feeds", object{"contactId": f.contactID, "url": address}).RequireFieldError("url"))
	}
}
