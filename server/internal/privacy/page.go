package privacy

import (
	"bytes"
	"cmp"
	_ "embed"
	"encoding/json"
	"fmt"
	"html/template"
	"io"
	"maps"
	"net/url"
	"path"
	"regexp"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"

	"entente/server/internal/database"
	"entente/server/internal/record"
	"entente/server/internal/tenant"
)

//go:embed page.html
var pageSource string

var (
	pageTemplate = template.Must(template.New("page").Parse(pageSource))

	uuidPattern      = regexp.MustCompile(`[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}`)
	capitalPattern   = regexp.MustCompile(`[A-Z]`)
	idSuffixPattern  = regexp.MustCompile(`Id(s?)$`)
	technicalFields  = []string{"id", "updatedAt", "updatedBy", "syncTimestamp", "sortKey", "snippet", "mimeType", "sizeBytes"}
	labelsByJSONName = map[string]string{
		"lat": "Latitude", "lng": "Longitude", "durationMin": "Minutes", "reminderMin": "Reminder, minutes before",
		"socialUrls": "Profiles", "optOut": "Opted out of mailings", "fields": "Changes", "entity": "Kind of record",
	}
)

// page is the data of page.html, which shows data.json to a person.
type page struct {
	PersonName, WorkspaceName, ExportedAt string
	Sections                              []pageSection
	Mentions                              []excerpt
	MissingFiles                          []string
}

type pageSection struct {
	Name, Title string
	Records     []pageRecord
}

type pageRecord struct {
	Fields []pageField
	Links  []pageLink
}

type pageField struct{ Label, Value string }

type pageLink struct{ Name, URL string }

// loadNames returns the names of the records whose ids occur in records.
func loadNames(scope *record.Scope, records map[string][]any) (map[string]string, error) {
	encoded, err := json.Marshal(records)
	if err != nil {
		return nil, fmt.Errorf("encode records: %w", err)
	}
	var ids database.List[uuid.UUID]
	for _, text := range uuidPattern.FindAllString(string(encoded), -1) {
		ids = append(ids, uuid.MustParse(text))
	}
	const statement = `
		SELECT id, name FROM (
			SELECT tenant_id, id, btrim(first_name || ' ' || last_name) FROM contacts
			UNION ALL SELECT tenant_id, id, name FROM organizations
			UNION ALL SELECT tenant_id, id, name FROM users
			UNION ALL SELECT tenant_id, id, name FROM labels
			UNION ALL SELECT tenant_id, id, name FROM activity_types
			UNION ALL SELECT tenant_id, id, name FROM campaigns
			UNION ALL SELECT tenant_id, id, title FROM sales
			UNION ALL SELECT tenant_id, id, subject FROM activities
		) AS named (tenant_id, id, name)
		WHERE tenant_id = ? AND id = ANY(?)`
	var rows []struct{ ID, Name string }
	if err := scope.DB().Raw(statement, scope.Principal.TenantID, database.UUIDArray(database.Deduplicate(ids))).Scan(&rows).Error; err != nil {
		return nil, fmt.Errorf("load names of %d ids: %w", len(ids), err)
	}
	names := make(map[string]string, len(rows))
	for _, row := range rows {
		names[row.ID] = row.Name
	}
	return names, nil
}

func writePage(output io.Writer, scope *record.Scope, subject *person, held *inventory, data *personalData) error {
	workspace, err := tenant.GetWorkspace(scope)
	if err != nil {
		return err
	}
	content := page{
		PersonName: subject.contact.GetFullName(), WorkspaceName: workspace.Name, ExportedAt: formatInstant(data.ExportedAt),
		Mentions: data.Mentions, MissingFiles: data.MissingFiles,
	}
	for _, set := range held.listShownSets() {
		section := pageSection{Name: set.name, Title: set.title}
		for _, row := range data.Records[set.name] {
			described, err := data.describeRecord(row)
			if err != nil {
				return fmt.Errorf("describe a row of %s: %w", set.name, err)
			}
			section.Records = append(section.Records, described)
		}
		content.Sections = append(content.Sections, section)
	}
	return pageTemplate.Execute(output, content)
}

// describeRecord lists the filled fields of row in their order, with its creation last.
func (d *personalData) describeRecord(row any) (described pageRecord, err error) {
	encoded, err := json.Marshal(row)
	if err != nil {
		return described, err
	}
	decoder := json.NewDecoder(bytes.NewReader(encoded))
	decoder.UseNumber()
	if _, err := decoder.Token(); err != nil {
		return described, err
	}
	var creationFields []pageField
	for decoder.More() {
		token, err := decoder.Token()
		var value any
		if err := cmp.Or(err, decoder.Decode(&value)); err != nil {
			return described, err
		}
		name := fmt.Sprint(token)
		field := pageField{Label: formatLabel(name), Value: d.formatValue(value)}
		switch {
		case name == "id":
			described.Links = d.listLinks(uuid.MustParse(fmt.Sprint(value)))
		case field.Value == "" || slices.Contains(technicalFields, name):
		case strings.HasPrefix(name, "created"):
			creationFields = append(creationFields, field)
		default:
			described.Fields = append(described.Fields, field)
		}
	}
	described.Fields = append(described.Fields, creationFields...)
	return described, nil
}

func (d *personalData) listLinks(recordID uuid.UUID) []pageLink {
	var links []pageLink
	for _, name := range d.Files[recordID] {
		links = append(links, pageLink{Name: path.Base(name), URL: (&url.URL{Path: name}).EscapedPath()})
	}
	return links
}

// formatLabel turns "organizationId" into "Organization".
func formatLabel(jsonName string) string {
	words := strings.ToLower(capitalPattern.ReplaceAllString(idSuffixPattern.ReplaceAllString(jsonName, "$1"), " $0"))
	if words == "" {
		return ""
	}
	return cmp.Or(labelsByJSONName[jsonName], strings.ToUpper(words[:1])+words[1:])
}

// formatValue returns a decoded JSON value as text, which is empty if there is nothing to tell.
func (d *personalData) formatValue(value any) string {
	var parts []string
	switch typed := value.(type) {
	case bool:
		if typed {
			return "Yes"
		}
	case json.Number:
		return typed.String()
	case string:
		if instant, err := time.Parse(time.RFC3339, typed); err == nil {
			return formatInstant(instant)
		}
		if typed != "" && uuidPattern.FindString(typed) == typed {
			return d.Names[typed]
		}
		return typed
	case []any:
		for _, element := range typed {
			parts = append(parts, d.formatValue(element))
		}
	case map[string]any:
		if _, isChange := typed["old"]; isChange {
			return cmp.Or(d.formatValue(typed["old"]), "–") + " → " + cmp.Or(d.formatValue(typed["new"]), "–")
		}
		for _, name := range slices.Sorted(maps.Keys(typed)) {
			if text := d.formatValue(typed[name]); text != "" && !slices.Contains(technicalFields, name) {
				parts = append(parts, formatLabel(name)+": "+text)
			}
		}
	}
	return strings.Join(slices.DeleteFunc(parts, func(part string) bool { return part == "" }), "\n")
}

func formatInstant(instant time.Time) string {
	return instant.UTC().Format("2 January 2006, 15:04 UTC")
}
