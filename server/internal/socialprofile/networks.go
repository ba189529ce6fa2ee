package socialprofile

import (
	"regexp"
	"strings"
)

// The networks, which are also the keys of a record's socialUrls.
const (
	LinkedIn  = "linkedin"
	X         = "x"
	Instagram = "instagram"
	Facebook  = "facebook"
	YouTube   = "youtube"
	GitHub    = "github"
	Mastodon  = "mastodon"
	Bluesky   = "bluesky"
	WhatsApp  = "whatsapp"
	Telegram  = "telegram"
	Xing      = "xing"
	// Website is any other site.
	Website = "website"
)

// rule maps one spelling of a profile to its canonical URL.
type rule struct {
	// pattern matches the decoded path, followed by "?" and the query. Its group is the handle.
	pattern *regexp.Regexp
	// prefix precedes the handle in the canonical URL.
	prefix    string
	keepsCase bool
}

type network struct {
	name    string
	domains []string
	// reservedPaths are first path segments that look like a handle and are not one.
	reservedPaths []string
	rules         []rule
	// handlePrefix turns a typed handle into a URL.
	handlePrefix string
}

func newRule(pattern, prefix string) rule {
	return rule{pattern: regexp.MustCompile("(?i)" + pattern), prefix: prefix}
}

func newCaseSensitiveRule(pattern, prefix string) rule {
	return rule{pattern: regexp.MustCompile(pattern), prefix: prefix, keepsCase: true}
}

// networks is mirrored by the app's linkRules.js. Both are tested with testdata/spellings.json.
var networks = []network{
	{
		name: LinkedIn, domains: []string{"linkedin.com"}, handlePrefix: "https://www.linkedin.com/in/",
		rules: []rule{
			newCaseSensitiveRule(`^/in/(AC[ow]AA[\w-]+)[/?]`, "https://www.linkedin.com/in/"),
			newRule(`^(?:/mwlite|/comm)?/in/([^/?\s]+)[/?]`, "https://www.linkedin.com/in/"),
			newRule(`^(?:/mwlite|/comm)?/company/([^/?\s]+)[/?]`, "https://www.linkedin.com/company/"),
			newRule(`^/school/([^/?\s]+)[/?]`, "https://www.linkedin.com/school/"),
		},
	},
	{
		name: X, domains: []string{"x.com", "twitter.com"}, handlePrefix: "https://x.com/",
		reservedPaths: strings.Fields("home explore search hashtag i intent share messages notifications settings login"),
		rules: []rule{
			newRule(`^/intent/\w+\?(?:.*&)?screen_name=(\w{1,15})(?:&|$)`, "https://x.com/"),
			newRule(`^/@?(\w{1,15})[/?]`, "https://x.com/"),
		},
	},
	{
		name: Instagram, domains: []string{"instagram.com", "instagr.am"}, handlePrefix: "https://www.instagram.com/",
		reservedPaths: strings.Fields("p reel reels tv explore accounts direct stories share"),
		rules:         []rule{newRule(`^(?:/_u|/stories)?/@?([\w.]{1,30})[/?]`, "https://www.instagram.com/")},
	},
	{
		name: Facebook, domains: []string{"facebook.com", "fb.com", "m.me"}, handlePrefix: "https://www.facebook.com/",
		reservedPaths: strings.Fields("share sharer groups events watch reel photo photos pages people search login " +
			"marketplace p profile.php photo.php story.php permalink.php sharer.php"),
		rules: []rule{
			newRule(`^/profile\.php\?(?:.*&)?id=(\d+)`, "https://www.facebook.com/profile.php?id="),
			newRule(`^(?:/(?:people|pages)/[^/?]+)?/(\d+)[/?]`, "https://www.facebook.com/profile.php?id="),
			newRule(`^/([\w.-]+)[/?]`, "https://www.facebook.com/"),
		},
	},
	{
		name: YouTube, domains: []string{"youtube.com", "youtu.be"}, handlePrefix: "https://www.youtube.com/@",
		rules: []rule{
			newRule(`^/@([^/?\s]+)[/?]`, "https://www.youtube.com/@"),
			newCaseSensitiveRule(`^/channel/(UC[\w-]+)[/?]`, "https://www.youtube.com/channel/"),
			newRule(`^/user/([^/?\s]+)[/?]`, "https://www.youtube.com/user/"),
			newRule(`^/c/([^/?\s]+)[/?]`, "https://www.youtube.com/c/"),
		},
	},
	{
		name: GitHub, domains: []string{"github.com"}, handlePrefix: "https://github.com/",
		reservedPaths: strings.Fields("search explore topics settings login marketplace orgs"),
		rules:         []rule{newRule(`^(?:/orgs)?/([a-z\d-]{1,39})/?\?`, "https://github.com/")},
	},
	{
		name: Bluesky, domains: []string{"bsky.app"}, handlePrefix: "https://bsky.app/profile/",
		rules: []rule{newRule(`^/profile/@?([a-z\d.:-]+)[/?]`, "https://bsky.app/profile/")},
	},
	{
		name: WhatsApp, domains: []string{"wa.me", "whatsapp.com"}, handlePrefix: "https://wa.me/",
		rules: []rule{
			newRule(`^/(?:\+|00)?([1-9]\d{6,14})/?\?`, "https://wa.me/"),
			newRule(`^/send/?\?(?:.*&)?phone=(?:\+|%2B|00)?([1-9]\d{6,14})(?:&|$)`, "https://wa.me/"),
		},
	},
	{
		name: Telegram, domains: []string{"t.me", "telegram.me"}, handlePrefix: "https://t.me/",
		reservedPaths: strings.Fields("joinchat share addstickers proxy"),
		rules: []rule{
			newRule(`^/\+(\d{7,15})/?\?`, "https://t.me/+"),
			newRule(`^(?:/s)?/@?([a-z]\w{3,31})[/?]`, "https://t.me/"),
		},
	},
	{
		name: Xing, domains: []string{"xing.com"}, handlePrefix: "https://www.xing.com/profile/",
		rules: []rule{
			newRule(`^/profile/([^/?\s]+)[/?]`, "https://www.xing.com/profile/"),
			newRule(`^/pages/([^/?\s]+)[/?]`, "https://www.xing.com/pages/"),
		},
	},
}

// Mastodon runs on any host, so it is recognized by its path. A path with a second host is how one
// server shows an account of another.
var mastodonPathPattern = regexp.MustCompile(`^(?:/web)?/@(\w+)(?:@([a-z\d-]+(?:\.[a-z\d-]+)+))?(?:/|$)`)

// nonMastodonDomains use Mastodon's path format for profiles of their own.
var nonMastodonDomains = strings.Fields("medium.com tiktok.com threads.net threads.com substack.com flipboard.com unsplash.com")
