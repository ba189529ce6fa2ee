package feedreader_test

import (
	"compress/gzip"
	"context"
	"io"
	"net"
	"net/http"
	"net/http/httptest"
	"net/netip"
	"strings"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"entente/server/internal/feedreader"
	"entente/server/internal/safedial"
	"entente/server/internal/socialprofile"
)

var allowedNetworks = []netip.Prefix{netip.MustParsePrefix("127.0.0.1/32")}

func buildRSS(items string) string {
	return `<rss version="2.0"><channel><title>Kade news</title>` + items + `</channel></rss>`
}

func startServer(t *testing.T, handler http.HandlerFunc) string {
	t.Helper()
	server := httptest.NewServer(handler)
	t.Cleanup(server.Close)
	return server.URL
}

func respondWith(body string) http.HandlerFunc {
	return func(writer http.ResponseWriter, _ *http.Request) { _, _ = io.WriteString(writer, body) }
}

func readFeed(t *testing.T, handler http.HandlerFunc) (*feedreader.Result, *feedreader.Failure) {
	t.Helper()
	source := feedreader.Source{URL: startServer(t, handler)}
	return feedreader.New(allowedNetworks, time.Minute).Read(t.Context(), source)
}

func readItems(t *testing.T, body string) []feedreader.Item {
	t.Helper()
	result, failure := readFeed(t, respondWith(body))
	require.Nil(t, failure)
	return result.Items
}

func TestDescriptionBecomesPlainText(t *testing.T) {
	items := readItems(t, buildRSS(`<item><description><![CDATA[<p>New <a href="/a">quay</a>
		&amp; crane</p><script>alert(1)</script><p>Open now</p>]]></description></item>`))

	assert.Equal(t, "New quay & crane\nOpen now", items[0].Text)
}

func TestPlainDescriptionKeepsItsLinesAndAngleBrackets(t *testing.T) {
	items := readItems(t, buildRSS("<item><description>Latency a&lt;b\nShipped</description></item>"))

	assert.Equal(t, "Latency a<b\nShipped", items[0].Text)
}

func TestLongTextIsTruncated(t *testing.T) {
	items := readItems(t, buildRSS("<item><description>"+strings.Repeat("é", 5000)+"</description></item>"))

	assert.Equal(t, strings.Repeat("é", 999)+"…", items[0].Text)
}

func TestLinkThatIsNotAWebAddressIsLeftOut(t *testing.T) {
	items := readItems(t, buildRSS(`<item><title>A</title><link>javascript:alert(1)</link></item>`))

	assert.Empty(t, items[0].URL)
}

func TestRepeatedItemIsReturnedOnce(t *testing.T) {
	items := readItems(t, buildRSS(strings.Repeat(`<item><guid>1</guid><title>A</title></item>`, 2)))

	assert.Len(t, items, 1)
}

func TestAtomEntryWithMediaDescription(t *testing.T) {
	items := readItems(t, `<feed xmlns="http://www.w3.org/2005/Atom" xmlns:media="http://search.yahoo.com/mrss/">
		<entry><id>yt:1</id><title>Tour</title><link href="https://video.example/1"/><published>2027-01-05T09:00:00Z</published>
		<media:group><media:description>Our new yard</media:description></media:group></entry></feed>`)

	expected := feedreader.Item{
		Key: items[0].Key, Title: "Tour", Text: "Our new yard", URL: "https://video.example/1",
		PublishedAt: time.Date(2027, 1, 5, 9, 0, 0, 0, time.UTC),
	}
	assert.Equal(t, []feedreader.Item{expected}, items)
}

func TestFeedInAnotherCharsetIsDecoded(t *testing.T) {
	for charset, encodedTitle := range map[string]string{"ISO-8859-1": "Br\xfbl\xe9", "windows-1252": "Br\xfbl\xe9", "UTF-8": "Brûlé"} {
		items := readItems(t, `<?xml version="1.0" encoding="`+charset+`"?>`+buildRSS("<item><title>"+encodedTitle+"</title></item>"))

		assert.Equal(t, "Brûlé", items[0].Title, charset)
	}
}

func TestCharsetInContentTypeAppliesWithoutADeclaration(t *testing.T) {
	result, failure := readFeed(t, func(writer http.ResponseWriter, _ *http.Request) {
		writer.Header().Set("Content-Type", "application/rss+xml; charset=windows-1251")
		_, _ = io.WriteString(writer, buildRSS("<item><title>\xcf\xee\xf0\xf2</title></item>"))
	})

	require.Nil(t, failure)
	assert.Equal(t, "Порт", result.Items[0].Title)
}

func TestFeedIsFoundThroughThePageLink(t *testing.T) {
	routes := http.NewServeMux()
	routes.Handle("/", respondWith(`<!doctype html><link rel="stylesheet" href="a.css"><LINK REL="alternate" type="application/rss+xml" href="/news.xml">`))
	routes.Handle("/news.xml", respondWith(buildRSS("")))

	result, failure := readFeed(t, routes.ServeHTTP)

	require.Nil(t, failure)
	assert.Regexp(t, `/news\.xml$`, result.Source.URL)
}

func TestSecondReadIsConditional(t *testing.T) {
	modifiedAt := time.Date(2027, 1, 5, 9, 0, 0, 0, time.UTC)
	for name, etag := range map[string]string{"ETag": `"1"`, "Last-Modified": ""} {
		first, _ := readFeed(t, func(writer http.ResponseWriter, request *http.Request) {
			writer.Header().Set("ETag", etag)
			http.ServeContent(writer, request, "", modifiedAt, strings.NewReader(buildRSS("")))
		})

		second, _ := feedreader.New(allowedNetworks, time.Minute).Read(t.Context(), first.Source)

		assert.True(t, second.IsUnchanged, name)
	}
}

func TestFailureMessages(t *testing.T) {
	respondWithCompressedBody := func(writer http.ResponseWriter, _ *http.Request) {
		writer.Header().Set("Content-Encoding", "gzip")
		compressor := gzip.NewWriter(writer)
		_, _ = compressor.Write(make([]byte, 2*feedreader.MaxBodyBytes))
		_ = compressor.Close()
	}
	for _, scenario := range []struct {
		name     string
		handler  http.HandlerFunc
		expected string
	}{
		{"huge", respondWith(buildRSS(strings.Repeat(" ", feedreader.MaxBodyBytes))), "The feed is larger than 5 MB."},
		{"huge once inflated", respondWithCompressedBody, "The feed is larger than 5 MB."},
		{"malformed", respondWith(`<rss version="2.0"><channel><item><title>A`), "The feed is damaged and can't be read."},
		{"binary", respondWith("\x00\xff\xfe"), "No feed was found at this address."},
		{"page without a feed", respondWith("<html><body>Hello"), "No feed was found at this address."},
		{"missing", http.NotFound, "The site has no page at this address."},
		{"redirect loop", http.RedirectHandler("/", http.StatusFound).ServeHTTP, "The site redirects too many times."},
	} {
		t.Run(scenario.name, func(t *testing.T) {
			_, failure := readFeed(t, scenario.handler)

			require.NotNil(t, failure)
			assert.Equal(t, scenario.expected, failure.Message)
		})
	}
}

func TestStalledBodyEndsAtTheTimeout(t *testing.T) {
	address := startServer(t, func(writer http.ResponseWriter, request *http.Request) {
		_ = http.NewResponseController(writer).Flush()
		<-request.Context().Done()
	})

	_, failure := feedreader.New(allowedNetworks, 100*time.Millisecond).Read(t.Context(), feedreader.Source{URL: address})

	assert.ErrorIs(t, failure.Cause, context.DeadlineExceeded)
}

func TestRedirectToRefusedAddressIsNotFollowed(t *testing.T) {
	listener, err := (&net.ListenConfig{}).Listen(t.Context(), "tcp", "127.0.0.2:0")
	if err != nil {
		// macOS has only one IPv4 loopback address.
		listener, err = (&net.ListenConfig{}).Listen(t.Context(), "tcp", "[::1]:0")
	}
	require.NoError(t, err)
	var isContacted atomic.Bool
	refused := &httptest.Server{Listener: listener, Config: &http.Server{
		Handler:           http.HandlerFunc(func(http.ResponseWriter, *http.Request) { isContacted.Store(true) }),
		ReadHeaderTimeout: time.Minute,
	}}
	refused.Start()
	t.Cleanup(refused.Close)

	_, failure := readFeed(t, http.RedirectHandler(refused.URL, http.StatusFound).ServeHTTP)

	require.ErrorIs(t, failure.Cause, safedial.ErrAddressNotAllowed)
	assert.False(t, isContacted.Load())
}

func TestGetFeedURL(t *testing.T) {
	for profile, expected := range map[string]string{
		"@ana@social.example":             "https://social.example/@ana.rss",
		"social.example/@ana.rss":         "https://social.example/@ana.rss",
		"bsky.app/profile/ana.example":    "https://bsky.app/profile/ana.example/rss",
		"youtube.com/channel/UCaB1":       "https://www.youtube.com/feeds/videos.xml?channel_id=UCaB1",
		"youtube.com/@kade":               "https://www.youtube.com/@kade",
		"github.com/kade":                 "https://github.com/kade.atom",
		"https://kade.example/?feed=rss2": "https://kade.example?feed=rss2",
	} {
		link, _ := socialprofile.Parse(profile)

		assert.Equal(t, expected, feedreader.GetFeedURL(link))
	}
}
