package wordmerge

import (
	"cmp"
	"slices"
	"strconv"
	"strings"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"entente/server/internal/database"
	"entente/server/internal/docx"
	"entente/server/internal/mergefield"
	"entente/server/internal/money"
	"entente/server/internal/proposal"
	"entente/server/internal/record"
	"entente/server/internal/sale"
	"entente/server/internal/selection"
	"entente/server/internal/template"
)

// letter is the data of one merged document.
type letter struct {
	template.Recipient
	// recordID is the selected record, on which the document is stored.
	recordID uuid.UUID
	lines    []mergefield.Values
}

// loadLetters returns a letter for each of ids that still exists.
func loadLetters(scope *record.Scope, entity selection.Entity, ids []uuid.UUID) ([]letter, error) {
	targets := template.BuildTargets(entity, ids)
	recipients, err := template.LoadValues(scope, targets)
	if err != nil {
		return nil, err
	}
	proposalsBySaleID, err := loadProposals(scope, ids)
	if err != nil {
		return nil, err
	}

	var letters []letter
	for index, recipient := range recipients {
		if recipient.IsMissing {
			continue
		}
		values := recipient.Values
		values["recipientBlock"] = joinLines(values["organization"], values["fullName"], values["addressBlock"])
		values["greeting"] = "Dear " + cmp.Or(values["fullName"], "Sir or Madam") + ","
		if values["salutation"] != "" {
			values["greeting"] = "Dear " + values["salutation"] + " " + values["lastName"] + ","
		}
		current := letter{Recipient: recipient, recordID: ids[index]}
		if latest := proposalsBySaleID[ids[index]]; latest != nil {
			current.addProposal(latest)
		}
		letters = append(letters, current)
	}
	return letters, nil
}

// loadProposals returns the latest proposal of each sale among ids. A sale that has none gets one
// line with its title and amount.
func loadProposals(scope *record.Scope, ids []uuid.UUID) (map[uuid.UUID]*proposal.Proposal, error) {
	sales, err := record.FindByIDs[sale.Sale](scope, ids)
	if err != nil {
		return nil, err
	}
	proposalsBySaleID := map[uuid.UUID]*proposal.Proposal{}
	for _, each := range sales {
		line := proposal.Line{Name: each.Title, Line: money.Line{Quantity: decimal.NewFromInt(1), UnitPrice: each.Amount}}
		proposalsBySaleID[each.ID] = &proposal.Proposal{Currency: each.Currency, Lines: []proposal.Line{line}}
	}
	proposals, err := record.Find[proposal.Proposal](scope, "sale_id = ANY(?)", database.UUIDArray(ids))
	for index, each := range proposals {
		if latest := proposalsBySaleID[each.SaleID]; latest != nil && each.Version > latest.Version {
			proposalsBySaleID[each.SaleID] = &proposals[index]
		}
	}
	return proposalsBySaleID, err
}

func (l *letter) addProposal(source *proposal.Proposal) {
	formatMoney := func(amount decimal.Decimal) string { return money.Format(amount, source.Currency) }
	totals := source.CalculateTotals()
	l.Values["proposalNumber"], l.Values["introduction"], l.Values["terms"] = source.Number, source.Introduction, source.Terms
	l.Values["subtotal"], l.Values["total"] = formatMoney(totals.Subtotal), formatMoney(totals.Total)
	l.Values["taxTotal"] = formatMoney(totals.Total.Sub(totals.Subtotal))
	if source.ValidUntil != nil {
		l.Values["validUntil"] = source.ValidUntil.Format("2 January 2006")
	}
	for index, line := range source.Lines {
		values := mergefield.Values{
			"lineNumber":      strconv.Itoa(index + 1),
			"lineDescription": joinLines(line.Name, line.Description),
			"lineQuantity":    strings.TrimSpace(line.Quantity.String() + " " + line.Unit),
			"lineUnitPrice":   formatMoney(line.UnitPrice),
			"lineTaxRate":     line.TaxRate.String() + "%",
			"lineTotal":       formatMoney(money.CalculateLineTotal(line.Line, source.Currency)),
		}
		if line.DiscountPercent.IsPositive() {
			values["lineDiscount"] = line.DiscountPercent.String() + "%"
		}
		l.lines = append(l.lines, values)
	}
}

// buildRecord returns the letter's values under the names that the template uses.
func (l *letter) buildRecord(mapping map[string]string) docx.Record {
	result := docx.Record{Values: map[string]string{}}
	for name, target := range mapping {
		if target != targetKeep {
			result.Values[name] = l.Values[target]
		}
		if field, _ := findField(target); field.Group == groupLine {
			result.LineFields = append(result.LineFields, name)
		}
	}
	for _, line := range l.lines {
		values := map[string]string{}
		for _, name := range result.LineFields {
			values[name] = line[mapping[name]]
		}
		result.Lines = append(result.Lines, values)
	}
	return result
}

func (l *letter) getRecipientName() string {
	return cmp.Or(l.Values["saleTitle"], l.Values["fullName"], l.Values["organization"])
}

func joinLines(lines ...string) string {
	return strings.Join(slices.DeleteFunc(lines, func(line string) bool { return line == "" }), "\n")
}
