package wordmerge

import (
	"bytes"
	"context"
	"fmt"
	"io"

	"github.com/google/uuid"

	"entente/server/internal/api"
	"entente/server/internal/apperror"
	"entente/server/internal/correspondence"
	"entente/server/internal/document"
	"entente/server/internal/docx"
	"entente/server/internal/export"
	"entente/server/internal/job"
	"entente/server/internal/memorygate"
	"entente/server/internal/query"
	"entente/server/internal/record"
	"entente/server/internal/selection"
	"entente/server/internal/textnorm"
)

// From gatedRecordCount records on, the combined document is large enough for the memory gate.
const gatedRecordCount = 50

const (
	jobKind = "word-merge"
	// MaxLetterCount is the largest number of records in one merge.
	MaxLetterCount    = 500
	silentLetterCount = 20
	maxTitleLength    = 200
)

// jobPayload freezes the selected records, so that a repeated job makes the same letters.
type jobPayload struct {
	TemplateID uuid.UUID        `json:"templateId"`
	Entity     selection.Entity `json:"entity"`
	RecordIDs  []uuid.UUID      `json:"recordIds"`
	IsPreview  bool             `json:"isPreview"`
}

// StartWordMerge serves POST /word-templates/{id}/merge.
func (s *Service) StartWordMerge(ctx context.Context, request api.StartWordMergeRequestObject) (api.StartWordMergeResponseObject, error) {
	scope := s.store.Read(ctx)
	template, err := record.Get[WordTemplate](scope, request.ID)
	if err != nil {
		return nil, err
	}
	if err := template.requireCompleteMapping(); err != nil {
		return nil, err
	}
	payload, err := buildPayload(scope, request)
	if err != nil {
		return nil, err
	}
	response, err := record.WriteOnce(ctx, s.store, func(tx *record.Tx) (api.Job, error) {
		created, err := s.runner.Enqueue(tx, job.Request{
			Kind: jobKind, Payload: payload, Title: template.Name, IsSilent: len(payload.RecordIDs) <= silentLetterCount,
		})
		if err != nil {
			return api.Job{}, err
		}
		return created.ToResponse(), nil
	})
	return api.StartWordMerge202JSONResponse(response), err
}

func buildPayload(scope *record.Scope, request api.StartWordMergeRequestObject) (jobPayload, error) {
	matches, err := query.Resolve(scope, request.Body.Selection)
	if err != nil {
		return jobPayload{}, err
	}
	ids, err := matches.FindIDs()
	switch {
	case err != nil:
		return jobPayload{}, err
	case matches.Entity == selection.EntityActivity || len(ids) == 0:
		return jobPayload{}, apperror.InvalidField("selection", "There is no one to write to in this selection.")
	case request.Body.IsPreview:
		ids = ids[:1]
	case len(ids) > MaxLetterCount:
		return jobPayload{}, newLetterLimitError(MaxLetterCount)
	}
	return jobPayload{TemplateID: request.ID, Entity: matches.Entity, RecordIDs: ids, IsPreview: request.Body.IsPreview}, nil
}

func newLetterLimitError(maxCount int) error {
	return apperror.Refused("too_many_letters", fmt.Sprintf("This template makes at most %d documents at a time. Narrow the selection and try again.", maxCount))
}

func (s *Service) runMerge(ctx context.Context, run *job.Run, payload jobPayload) error {
	if len(payload.RecordIDs) >= gatedRecordCount {
		release := memorygate.Acquire()
		defer release()
	}
	scope := s.store.Read(ctx)
	template, err := record.Get[WordTemplate](scope, payload.TemplateID)
	if err != nil {
		return err
	}
	content, err := s.files.ReadFile(ctx, template.StoragePath)
	if err != nil {
		return err
	}
	parsed, err := parseFile(content)
	if err != nil {
		return err
	}
	letters, err := loadLetters(scope, payload.Entity, payload.RecordIDs)
	switch {
	case err != nil:
		return err
	case len(letters) == 0:
		return apperror.NotFound("record")
	case len(letters) > parsed.GetMaxCombinedCount():
		return newLetterLimitError(parsed.GetMaxCombinedCount())
	}

	records := make([]docx.Record, len(letters))
	for index := range letters {
		records[index] = letters[index].buildRecord(template.Mapping)
		if payload.IsPreview {
			continue
		}
		// The id follows from the job and the record, so a repeated job stores no second copy.
		id := uuid.NewSHA1(run.GetJobID(), letters[index].recordID[:])
		if err := s.storeLetter(ctx, id, template, parsed, payload, &letters[index]); err != nil {
			return err
		}
		if err := run.SetProgress(ctx, index+1, len(letters)); err != nil {
			return err
		}
	}

	name, summary := buildTitle(template, &letters[0]), "Saved under Documents and archived as a letter"
	if payload.IsPreview {
		summary = "A preview; nothing is saved"
	} else if len(letters) > 1 {
		name, summary = template.Name, fmt.Sprintf("%d documents, saved on their records and combined for printing", len(letters))
	}
	run.SetResult(summary, map[string]any{"documentCount": len(letters)})
	return run.SaveFile(ctx, export.BuildFileName(name, "docx"), docx.MIMEType, func(output io.Writer) error {
		return parsed.MergeAll(output, records)
	})
}

func buildTitle(template *WordTemplate, current *letter) string {
	return textnorm.Truncate(template.Name+" - "+current.getRecipientName(), maxTitleLength)
}

func (s *Service) storeLetter(ctx context.Context, id uuid.UUID, template *WordTemplate, parsed *docx.Template, payload jobPayload, current *letter) error {
	var content bytes.Buffer
	text, err := parsed.Merge(&content, current.buildRecord(template.Mapping))
	if err != nil {
		return err
	}
	title := buildTitle(template, current)
	stored, err := s.documents.Store(ctx, document.Document{
		Base:       record.Base{ID: id},
		Title:      title,
		Category:   "Letter",
		LinkedType: document.LinkedType(payload.Entity),
		LinkedID:   current.recordID,
		FileName:   export.BuildFileName(title, "docx"),
		MimeType:   docx.MIMEType,
	}, &content)
	if err != nil {
		return err
	}
	return s.store.Write(ctx, func(tx *record.Tx) error {
		return correspondence.ArchiveOutgoing(tx, correspondence.Outgoing{
			ID:         uuid.NewSHA1(id, []byte("letter")),
			Channel:    correspondence.ChannelLetter,
			Subject:    template.Name,
			Text:       text,
			Links:      correspondence.Links(current.Target),
			DocumentID: &stored.ID,
			IsBulk:     len(payload.RecordIDs) > 1,
		})
	})
}
