package mailparse

import (
	"cmp"
	"regexp"
	"slices"
	"strconv"
	"strings"
	"time"

	"entente/server/internal/textnorm"
)

// forwardFieldNames maps the labels of a forward's header block, in English, Dutch, German and
// French, to header names.
var forwardFieldNames = map[string]string{
	"from": "from", "van": "from", "von": "from", "de": "from",
	"date": "date", "sent": "date", "datum": "date", "verzonden": "date", "gesendet": "date", "envoyé": "date",
	"to": "to", "aan": "to", "an": "to", "à": "to", "pour": "to",
	"cc": "cc", "kopie": "cc", "kopie (cc)": "cc",
	"subject": "subject", "onderwerp": "subject", "betreff": "subject", "objet": "subject", "sujet": "subject",
	"reply-to": "reply-to", "antwoord aan": "reply-to", "antwort an": "reply-to",
}

// monthPrefixes start the month names of the same languages.
var monthPrefixes = [12][]string{
	{"jan"}, {"feb", "fév"}, {"mar", "mär", "maa", "mrt"}, {"apr", "avr"}, {"may", "mai", "mei"}, {"jun", "juin"},
	{"jul", "juil"}, {"aug", "aoû"}, {"sep"}, {"oct", "okt"}, {"nov"}, {"dec", "dez", "déc"},
}

var (
	dayFirstPattern   = regexp.MustCompile(`(?P<day>\d{1,2})\.? (?P<month>\pL+)\.?,? (?P<year>\d{4})`)
	monthFirstPattern = regexp.MustCompile(`(?P<month>\pL+)\.? (?P<day>\d{1,2}), (?P<year>\d{4})`)
	clockPattern      = regexp.MustCompile(`(\d{1,2}):(\d{2})(?::(\d{2}))? ?([ap]m)?`)
)

// ExtractInlineForward returns the message that forward quotes in its text, under its original
// sender, or nil if the text has no header block with a sender's address.
func ExtractInlineForward(forward *Message) *Message {
	fields, text := findForwardBlock(forward.Text)
	senders := scanAddresses(fields["from"])
	if len(senders) == 0 {
		return nil
	}
	original := &Message{
		// Mail programs name the forwarded message as the forward's parent.
		MessageID:   forward.InReplyTo,
		From:        senders[0],
		To:          scanAddresses(fields["to"]),
		Cc:          scanAddresses(fields["cc"]),
		Subject:     cleanLine(cmp.Or(fields["subject"], forward.Subject)),
		Date:        cmp.Or(parseForwardDate(fields["date"], forward.Date.Location()), forward.Date),
		Text:        text,
		HTML:        forward.HTML,
		Attachments: forward.Attachments,
	}
	original.IsAutoReply = autoReplySubjectPattern.MatchString(original.Subject)
	original.References = slices.DeleteFunc(slices.Clone(forward.References), func(id string) bool { return id == original.MessageID })
	return original
}

// findForwardBlock returns the fields of the first block of two or more labelled lines that has a
// sender, and the text after it.
func findForwardBlock(text string) (fields map[string]string, remainder string) {
	lines := strings.Split(text, "\n")
	fields = map[string]string{}
	lastName, isQuoted := "", false
	for index, line := range append(lines, "") {
		content := strings.TrimSpace(strings.TrimLeft(line, "> "))
		label, value, hasColon := strings.Cut(content, ":")
		name := forwardFieldNames[strings.ToLower(strings.Trim(label, "* \u00a0"))]
		switch {
		case hasColon && name != "":
			fields[name], lastName = strings.Trim(value, "* \t"), name
			isQuoted = strings.HasPrefix(line, ">")
		case content != "" && lastName != "" && len(fields[lastName]) < maxLineBytes:
			fields[lastName] += " " + content
		case fields["from"] != "" && len(fields) > 1:
			return fields, joinForwardedLines(lines[index:], isQuoted)
		default:
			clear(fields)
			lastName = ""
		}
	}
	return nil, ""
}

// joinForwardedLines removes one level of quoting, which Apple Mail adds to a forward.
func joinForwardedLines(lines []string, isQuoted bool) string {
	if isQuoted {
		for index, line := range lines {
			lines[index] = strings.TrimPrefix(strings.TrimPrefix(line, ">"), " ")
		}
	}
	return strings.TrimSpace(strings.Join(lines, "\n"))
}

// parseForwardDate reads a date with a month name. It returns zero for any other spelling, since a
// numeric date does not tell the day from the month.
func parseForwardDate(value string, location *time.Location) time.Time {
	value = strings.ToLower(textnorm.CollapseSpace(value))
	for _, pattern := range []*regexp.Regexp{dayFirstPattern, monthFirstPattern} {
		match := pattern.FindStringSubmatch(value)
		if match == nil {
			continue
		}
		monthIndex := slices.IndexFunc(monthPrefixes[:], func(prefixes []string) bool {
			return slices.ContainsFunc(prefixes, func(prefix string) bool {
				return strings.HasPrefix(match[pattern.SubexpIndex("month")], prefix)
			})
		})
		if monthIndex >= 0 {
			year, day := parseDigits(match[pattern.SubexpIndex("year")]), parseDigits(match[pattern.SubexpIndex("day")])
			hour, minute, second := parseClock(value)
			return time.Date(year, time.Month(monthIndex+1), day, hour, minute, second, 0, location)
		}
	}
	return time.Time{}
}

func parseClock(value string) (hour, minute, second int) {
	match := clockPattern.FindStringSubmatch(value)
	if match == nil {
		return 12, 0, 0
	}
	hour = parseDigits(match[1])
	switch match[4] {
	case "am":
		hour %= 12
	case "pm":
		hour = hour%12 + 12
	}
	return hour, parseDigits(match[2]), parseDigits(match[3])
}

// parseDigits converts a group of digits that a pattern matched; an absent group is 0.
func parseDigits(digits string) int {
	value, _ := strconv.Atoi(digits)
	return value
}
