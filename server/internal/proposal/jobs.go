package proposal

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"io"

	"github.com/google/uuid"

	"entente/server/internal/document"
	"entente/server/internal/job"
	"entente/server/internal/pdf"
	"entente/server/internal/principal"
	"entente/server/internal/record"
)

const (
	renderJobKind = "proposal_render"
	storeJobKind  = "proposal_store"
	pdfMimeType   = "application/pdf"
)

type jobPayload struct {
	ProposalID uuid.UUID `json:"proposalId"`
}

func (s *Service) registerJobs() {
	job.Register(s.runner, job.Kind[jobPayload]{Name: renderJobKind, Run: s.runRenderJob})
	job.Register(s.runner, job.Kind[jobPayload]{Name: storeJobKind, Run: s.runStoreJob})
}

// enqueueStorage refuses a version that cannot be rendered, so that it is never frozen without a PDF.
func (s *Service) enqueueStorage(tx *record.Tx, version *Proposal) (*job.Job, error) {
	if _, err := loadContent(&tx.Scope, version); err != nil {
		return nil, err
	}
	return s.runner.Enqueue(tx, job.Request{
		Kind:     storeJobKind,
		Payload:  jobPayload{version.ID},
		Title:    "PDF of " + version.formatTitle(),
		RefType:  "sales",
		RefID:    &version.SaleID,
		IsSilent: true,
	})
}

func (s *Service) runRenderJob(ctx context.Context, run *job.Run, payload jobPayload) error {
	scope := s.store.Read(ctx)
	version, err := record.Get[Proposal](scope, payload.ProposalID)
	if err != nil {
		return err
	}
	content, err := loadContent(scope, version)
	if err != nil {
		return err
	}
	return run.SaveFile(ctx, version.formatTitle()+".pdf", pdfMimeType, func(writer io.Writer) error {
		return pdf.WriteProposal(writer, content)
	})
}

// runStoreJob stores the PDF on the sale. A frozen version keeps the document that it has, and a
// draft's is replaced, because its dates follow the day of rendering.
func (s *Service) runStoreJob(ctx context.Context, run *job.Run, payload jobPayload) error {
	// The server owns the document, so that only an admin can delete what the customer received.
	ctx = principal.NewContext(ctx, principal.NewSystem(principal.FromContext(ctx).TenantID))
	scope := s.store.Read(ctx)
	rendered, err := record.Get[Proposal](scope, payload.ProposalID)
	if err != nil {
		return err
	}
	content, err := loadContent(scope, rendered)
	if err != nil {
		return err
	}
	var buffer bytes.Buffer
	if err := pdf.WriteProposal(&buffer, content); err != nil {
		return err
	}
	file, err := s.documents.SaveFile(ctx, rendered.formatTitle()+".pdf", pdfMimeType, &buffer)
	if err != nil {
		return err
	}

	var stored *document.Document
	err = s.store.Write(ctx, func(tx *record.Tx) (err error) {
		stored, err = attachFile(tx, rendered, file)
		return err
	})
	if errors.Is(err, record.ErrCommitUnknown) {
		return err
	}
	if err != nil || stored.StoragePath != file.Path {
		s.documents.DiscardFile(ctx, file)
	}
	if err != nil {
		return err
	}
	run.SetResult("", map[string]any{"documentId": stored.ID})
	return nil
}

// attachFile returns the document of the proposal, which it creates from file if necessary.
func attachFile(tx *record.Tx, rendered *Proposal, file document.File) (*document.Document, error) {
	version, err := record.Get[Proposal](tx, rendered.ID)
	if err != nil {
		return nil, err
	}
	if rendered.Status == StatusDraft && !version.UpdatedAt.Equal(rendered.UpdatedAt.Time) {
		return nil, fmt.Errorf("proposal %s changed while it was rendered", version.ID)
	}
	existing, err := record.FindFirst[document.Document](tx, "id = ?", version.DocumentID)
	if err != nil || (existing != nil && version.Status != StatusDraft) {
		return existing, err
	}
	if err := discardDocument(tx, version); err != nil {
		return nil, err
	}

	created := &document.Document{
		Title:      version.formatTitle(),
		Category:   "Proposal",
		LinkedType: document.LinkedSale,
		LinkedID:   version.SaleID,
	}
	if err := document.Create(tx, created, file); err != nil {
		return nil, err
	}
	return created, record.UpdateDerived[Proposal](tx, map[string]any{"document_id": created.ID}, "id = ?", version.ID)
}

// discardDocument deletes the stored PDF of version, if any, and clears DocumentID in the model.
func discardDocument(tx *record.Tx, version *Proposal) error {
	documentID := version.DocumentID
	if documentID == nil {
		return nil
	}
	version.DocumentID = nil
	return record.DeleteWithParent[document.Document](tx, "id = ?", *documentID)
}

func (p *Proposal) formatTitle() string {
	if p.Version > 1 {
		return fmt.Sprintf("Proposal %s v%d", p.Number, p.Version)
	}
	return "Proposal " + p.Number
}
