package privacy

import (
	"context"
	"errors"
	"fmt"
	"io"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"

	"entente/server/internal/correspondence"
	"entente/server/internal/document"
	"entente/server/internal/export"
	"entente/server/internal/job"
	"entente/server/internal/record"
	"entente/server/internal/storage"
)

// excerptMargin is the number of bytes that an excerpt has on each side of an identifier.
const excerptMargin = 120

// personalData is data.json.
type personalData struct {
	Format     string    `json:"format"`
	Version    int       `json:"version"`
	ExportedAt time.Time `json:"exportedAt"`
	// Records holds the rows by the name of their holding.
	Records  map[string][]any `json:"records"`
	Mentions []excerpt        `json:"mentions"`
	// Files holds the names of the entries by the id of their message or document.
	Files map[uuid.UUID][]string `json:"files"`
	// Names holds the name of each record outside the export that a row refers to, by id.
	Names        map[string]string `json:"names"`
	MissingFiles []string          `json:"missingFiles"`
}

// excerpt is the text around a mention in a record that is not linked to the person.
type excerpt struct {
	Entity   string    `json:"entity"`
	RecordID uuid.UUID `json:"recordId"`
	Text     string    `json:"text"`
	Noun     string    `json:"-"`
}

func (s *Service) runPersonExport(ctx context.Context, run *job.Run, payload personPayload) error {
	subject, held, err := s.loadPersonalData(ctx, payload.ContactID)
	if err != nil {
		return err
	}
	scope := s.Store.Read(ctx)
	data := &personalData{Format: "entente-person", Version: formatVersion, Files: map[uuid.UUID][]string{}}
	if data.Records, err = loadRecords(scope, held); err != nil {
		return err
	}
	if data.Mentions, err = findExcerpts(scope, subject, held); err != nil {
		return err
	}
	if data.Names, err = loadNames(scope, data.Records); err != nil {
		return err
	}

	run.SetResult("Ready to save or share", nil)
	return s.saveZip(ctx, run, export.BuildFileName("Personal data of "+subject.contact.GetFullName(), "zip"), func(writer *zipWriter) error {
		if err := s.writePersonalFiles(ctx, run, writer, data); err != nil {
			return err
		}
		data.ExportedAt, data.MissingFiles = writer.createdAt, writer.missingFiles
		if err := writer.writeJSON("data.json", data); err != nil {
			return err
		}
		return writer.writeEntry("index.html", func(output io.Writer) error { return writePage(output, scope, subject, held, data) })
	})
}

func loadRecords(scope *record.Scope, held *inventory) (map[string][]any, error) {
	records := map[string][]any{}
	for _, set := range held.listShownSets() {
		query := queryRows(scope, set.table).Where(set.getKeyColumn()+" = ANY(?)", set.keys)
		if _, isEntity := scope.FindTable(getEntityName(set.table)); isEntity {
			query = query.Omit("html", "search_text").Order("created_at, id")
		}
		err := scanRows(scope, set.table, query, func(row any) error {
			records[set.name] = append(records[set.name], row)
			return nil
		})
		if err != nil {
			return nil, fmt.Errorf("load %s of a person: %w", set.name, err)
		}
	}
	return records, nil
}

// findExcerpts leaves out the records that are linked to the person.
func findExcerpts(scope *record.Scope, subject *person, held *inventory) ([]excerpt, error) {
	excerpts := []excerpt{}
	isHeld := held.indexKeys()
	for _, source := range listTextSources(subject.identifiers) {
		if source.noun == "" {
			continue
		}
		err := source.scanMentions(source.queryCandidates(scope, subject.identifiers), subject.identifiers, func(found mention) {
			if text := buildExcerpt(source, found, subject.identifiers); text != "" && !isHeld[found.key] {
				excerpts = append(excerpts, excerpt{Entity: getEntityName(source.table), RecordID: found.key, Text: text, Noun: source.noun})
			}
		})
		if err != nil {
			return nil, err
		}
	}
	return excerpts, nil
}

// buildExcerpt joins the text around every match, and marks what it leaves out.
func buildExcerpt(source textSource, found mention, list identifiers) string {
	var parts []string
	for _, column := range slices.Concat(source.textColumns, source.jsonColumns) {
		text := found.values[column]
		var matches [][]int
		for _, each := range list {
			matches = append(matches, each.findMatches(text)...)
		}
		slices.SortFunc(matches, slices.Compare)
		endIndex := 0
		for index, match := range matches {
			startIndex := max(match[0]-excerptMargin, endIndex)
			if index == 0 || startIndex > endIndex {
				parts = append(parts, "")
			}
			endIndex = max(min(match[1]+excerptMargin, len(text)), endIndex)
			parts[len(parts)-1] += text[startIndex:endIndex]
		}
	}
	return strings.ToValidUTF8(strings.Join(parts, " … "), "")
}

// writePersonalFiles writes the mail and the documents, and notes their entries in data.
func (s *Service) writePersonalFiles(ctx context.Context, run *job.Run, writer *zipWriter, data *personalData) error {
	var rows []any
	for _, each := range holdings {
		rows = append(rows, data.Records[each.name]...)
	}
	for index, row := range rows {
		var err error
		switch model := row.(type) {
		case *correspondence.Correspondence:
			if model.Channel == correspondence.ChannelEmail {
				data.Files[model.ID], err = s.writeMail(ctx, writer, model, len(data.Files)+1)
			}
		case *document.Document:
			// The .eml file already holds the unlisted files of a mail that is not deleted.
			if model.LinkedType != document.LinkedCorrespondence || model.DeletedAt != nil {
				data.Files[model.ID], err = writer.copyDocument(ctx, model)
			}
		}
		if err != nil {
			return err
		}
		if err := run.SetProgress(ctx, index+1, len(rows)); err != nil {
			return err
		}
	}
	return nil
}

func (s *Service) writeMail(ctx context.Context, writer *zipWriter, item *correspondence.Correspondence, number int) ([]string, error) {
	name := "mail/" + export.BuildFileName(fmt.Sprintf("%04d %s %.80s", number, item.SentAt.Format(time.DateOnly), item.Subject), "eml")
	content, err := s.Archive.ExportEML(ctx, item)
	if errors.Is(err, storage.ErrNotFound) {
		writer.missingFiles = append(writer.missingFiles, name)
		return []string{name}, nil
	}
	if err != nil {
		return nil, fmt.Errorf("export message %s: %w", item.ID, err)
	}
	return []string{name}, writer.writeBytes(name, content)
}
