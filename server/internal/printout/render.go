package printout

import (
	"cmp"
	"context"
	"fmt"
	"io"
	"slices"

	"github.com/google/uuid"

	"entente/server/internal/apperror"
	"entente/server/internal/correspondence"
	"entente/server/internal/export"
	"entente/server/internal/job"
	"entente/server/internal/memorygate"
	"entente/server/internal/mergefield"
	"entente/server/internal/pdf"
	"entente/server/internal/record"
	"entente/server/internal/template"
	"entente/server/internal/tenant"
)

// document is a pdf.Labels or a pdf.Letters.
type document interface {
	GetPageCount() int
	Write(writer io.Writer) error
}

type itemCounts struct {
	printed, skipped int
}

func (s *Service) runPrintout(ctx context.Context, run *job.Run, printPlan *plan) error {
	// gofpdf keeps every page in memory.
	if !printPlan.IsPreview && len(printPlan.RecordIDs) > silentRecordCount {
		release := memorygate.Acquire()
		defer release()
	}
	if printPlan.Kind == template.KindLabel {
		return s.printLabels(ctx, run, printPlan)
	}
	return s.printLetters(ctx, run, printPlan)
}

func (s *Service) printLabels(ctx context.Context, run *job.Run, printPlan *plan) error {
	sheet := pdf.LabelSheets[printPlan.SheetCode]
	labels := pdf.NewLabels(printPlan.Name, sheet, printPlan.StartIndex)
	labels.HasOutlines = printPlan.IsPreview
	previewCount := sheet.GetLabelCount() - printPlan.StartIndex
	counts, err := s.drawItems(ctx, run, printPlan, previewCount, func(current item) { labels.Add(current.content.Address) })
	if err != nil {
		return err
	}
	summary := formatCount(counts.printed, "label") + " on " + formatCount(labels.GetPageCount(), "sheet")
	return saveDocument(ctx, run, printPlan, labels, summary, counts)
}

func (s *Service) printLetters(ctx context.Context, run *job.Run, printPlan *plan) error {
	letterhead, err := loadLetterhead(s.store.Read(ctx))
	if err != nil {
		return err
	}
	letterhead.HasRightWindow = printPlan.HasRightWindow
	letters, err := pdf.NewLetters(printPlan.Name, letterhead)
	if err != nil {
		return err
	}
	var copies []correspondence.Outgoing
	counts, err := s.drawItems(ctx, run, printPlan, 1, func(current item) {
		letters.Add(current.content)
		copies = append(copies, correspondence.Outgoing{
			// The id follows from the job and the record, so a repeated job archives no second copy.
			ID:      uuid.NewSHA1(run.GetJobID(), current.recordID[:]),
			Channel: correspondence.ChannelLetter,
			Subject: cmp.Or(current.content.Subject, printPlan.Name),
			Text:    formatPlainText(current.content.Paragraphs),
			Links:   correspondence.Links(current.target),
			IsBulk:  len(printPlan.RecordIDs) > 1,
		})
	})
	if err != nil {
		return err
	}
	summary := formatCount(counts.printed, "letter") + " made and archived"
	if err := saveDocument(ctx, run, printPlan, letters, summary, counts); err != nil || printPlan.IsPreview {
		return err
	}
	for batch := range slices.Chunk(copies, record.BatchSize) {
		if err := s.store.Write(ctx, func(tx *record.Tx) error { return correspondence.ArchiveOutgoing(tx, batch...) }); err != nil {
			return err
		}
	}
	return nil
}

func loadLetterhead(scope *record.Scope) (pdf.Letterhead, error) {
	workspace, err := tenant.GetWorkspace(scope)
	if err != nil {
		return pdf.Letterhead{}, err
	}
	logo, err := tenant.GetLogo(scope)
	return pdf.Letterhead{
		Name: workspace.Name,
		Logo: logo,
		Address: mergefield.Address{
			Street: workspace.Address, Postcode: workspace.Postcode, City: workspace.City, Region: workspace.Region, Country: workspace.Country,
		},
	}, err
}

// drawItems calls draw for each printable item, or for the first previewCount of them in a preview.
func (s *Service) drawItems(ctx context.Context, run *job.Run, printPlan *plan, previewCount int, draw func(item)) (counts itemCounts, err error) {
	err = printPlan.forEachBatch(s.store.Read(ctx), func(items []item) (bool, error) {
		for _, current := range items {
			if current.skipReason != "" {
				counts.skipped++
				continue
			}
			draw(current)
			if counts.printed++; printPlan.IsPreview && counts.printed == previewCount {
				return false, nil
			}
		}
		return true, run.SetProgress(ctx, counts.printed+counts.skipped, len(printPlan.RecordIDs))
	})
	if err == nil && counts.printed == 0 {
		err = apperror.Refused("nothing_to_print", "No one in this selection has an address that can be printed.")
	}
	return counts, err
}

func saveDocument(ctx context.Context, run *job.Run, printPlan *plan, rendered document, summary string, counts itemCounts) error {
	if printPlan.IsPreview {
		summary = "A preview; nothing is saved"
	} else if counts.skipped > 0 {
		summary += fmt.Sprintf(", %d skipped", counts.skipped)
	}
	run.SetResult(summary, map[string]any{"printedCount": counts.printed, "skippedCount": counts.skipped, "pageCount": rendered.GetPageCount()})
	return run.SaveFile(ctx, export.BuildFileName(printPlan.Name, "pdf"), "application/pdf", rendered.Write)
}

func formatCount(count int, noun string) string {
	if count == 1 {
		return "1 " + noun
	}
	return fmt.Sprintf("%d %ss", count, noun)
}
