package proposal

import (
	"cmp"
	"strings"
	"time"

	"entente/server/internal/contact"
	"entente/server/internal/mergefield"
	"entente/server/internal/organization"
	"entente/server/internal/pdf"
	"entente/server/internal/record"
	"entente/server/internal/sale"
	"entente/server/internal/tenant"
	"entente/server/internal/user"
)

// loadContent gathers what the PDF of version shows. A draft is dated as if it were sent today.
// It returns a 422 for text that the PDF cannot show.
func loadContent(scope *record.Scope, version *Proposal) (pdf.Proposal, error) {
	proposedSale, err := record.Get[sale.Sale](scope, version.SaleID)
	if err != nil {
		return pdf.Proposal{}, err
	}
	workspace, err := tenant.GetWorkspace(scope)
	if err != nil {
		return pdf.Proposal{}, err
	}
	logo, err := tenant.GetLogo(scope)
	if err != nil {
		return pdf.Proposal{}, err
	}
	owner, err := record.Get[user.User](scope, proposedSale.OwnerID)
	if err != nil {
		return pdf.Proposal{}, err
	}
	customer, err := loadCustomer(scope, proposedSale)
	if err != nil {
		return pdf.Proposal{}, err
	}

	issuedOn := workspace.GetDate(time.Now())
	if version.SentAt != nil {
		issuedOn = workspace.GetDate(version.SentAt.Time)
	}
	lines := make([]pdf.ProposalLine, len(version.Lines))
	for index, line := range version.Lines {
		lines[index] = pdf.ProposalLine{Line: line.Line, Name: line.Name, Description: line.Description, Unit: line.Unit}
	}
	content := pdf.Proposal{
		Number:       version.Number,
		Version:      version.Version,
		Title:        proposedSale.Title,
		IssuedOn:     issuedOn.Time,
		ValidUntil:   cmp.Or(version.ValidUntil, new(issuedOn.AddDays(sale.ValidityDays))).Time,
		Logo:         logo,
		Sender:       buildSender(workspace, owner),
		Customer:     customer,
		Introduction: version.Introduction,
		Terms:        version.Terms,
		Currency:     version.Currency,
		Lines:        lines,
	}
	return content, checkPrintable(content)
}

func buildSender(workspace *tenant.Workspace, owner *user.User) pdf.Party {
	return pdf.Party{
		Name: workspace.Name,
		Address: mergefield.Address{
			Street:   workspace.Address,
			Postcode: workspace.Postcode,
			City:     workspace.City,
			Region:   workspace.Region,
			Country:  workspace.Country,
		},
		ContactName:  owner.Name,
		ContactEmail: owner.Email,
	}
}

func loadCustomer(scope *record.Scope, proposedSale *sale.Sale) (pdf.Party, error) {
	buyer, err := record.GetWithDeleted[organization.Organization](scope, proposedSale.OrganizationID)
	if err != nil {
		return pdf.Party{}, err
	}
	customer := pdf.Party{
		Name: buyer.Name,
		Address: mergefield.Address{
			Street:   buyer.Address,
			Postcode: buyer.Postcode,
			City:     buyer.City,
			Region:   buyer.Region,
			Country:  buyer.Country,
		},
	}
	addressee, err := record.FindFirst[contact.Contact](scope, "id = ?", proposedSale.ContactID)
	if addressee != nil {
		customer.ContactName = strings.TrimSpace(addressee.FirstName + " " + addressee.LastName)
	}
	return customer, err
}
