// Package printout makes PDF documents of address labels and letters for a selection.
package printout

import (
	"context"

	"entente/server/internal/api"
	"entente/server/internal/job"
	"entente/server/internal/pdf"
	"entente/server/internal/record"
)

const (
	jobKind = "printout"
	// A job of up to silentRecordCount records ends while its user watches, so it sends no notification.
	silentRecordCount = 200
	maxListedSkips    = 500
)

// Service serves labels and letters, which every role may print.
type Service struct {
	store  *record.Store
	runner *job.Runner
}

// NewService registers the job that renders a printout.
func NewService(store *record.Store, runner *job.Runner) *Service {
	service := &Service{store: store, runner: runner}
	job.Register(runner, job.Kind[*plan]{Name: jobKind, Run: service.runPrintout})
	return service
}

// CheckPrintout serves POST /printouts/check.
func (s *Service) CheckPrintout(ctx context.Context, request api.CheckPrintoutRequestObject) (api.CheckPrintoutResponseObject, error) {
	scope := s.store.Read(ctx)
	printPlan, err := buildPlan(scope, request.Body)
	if err != nil {
		return nil, err
	}
	check := api.PrintoutCheck{Skipped: []api.PrintoutSkip{}, SampleLines: []string{}}
	err = printPlan.forEachBatch(scope, func(items []item) (bool, error) {
		for _, current := range items {
			if current.skipReason == "" {
				if check.PrintableCount++; check.PrintableCount == 1 {
					check.SampleLines = append(check.SampleLines, pdf.SplitAddressLines(current.content.Address)...)
				}
			} else if check.SkippedCount++; check.SkippedCount <= maxListedSkips {
				check.Skipped = append(check.Skipped, api.PrintoutSkip{
					Entity: string(printPlan.Entity), ID: current.recordID, Name: current.name, Reason: current.skipReason,
				})
			}
		}
		return true, nil
	})
	return api.CheckPrintout200JSONResponse(check), err
}

// StartPrintout serves POST /printouts.
func (s *Service) StartPrintout(ctx context.Context, request api.StartPrintoutRequestObject) (api.StartPrintoutResponseObject, error) {
	printPlan, err := buildPlan(s.store.Read(ctx), request.Body)
	if err != nil {
		return nil, err
	}
	response, err := record.WriteOnce(ctx, s.store, func(tx *record.Tx) (api.Job, error) {
		created, err := s.runner.Enqueue(tx, job.Request{
			Kind: jobKind, Payload: printPlan, Title: printPlan.Name,
			IsSilent: printPlan.IsPreview || len(printPlan.RecordIDs) <= silentRecordCount,
		})
		if err != nil {
			return api.Job{}, err
		}
		return created.ToResponse(), nil
	})
	return api.StartPrintout202JSONResponse(response), err
}
