package linkedin

import (
	"fmt"

	"github.com/google/uuid"

	"entente/server/internal/organization"
	"entente/server/internal/record"
)

// employerSet finds organizations by buildCompanyKey, which SQL cannot compute.
type employerSet struct {
	tx       *record.Tx
	idsByKey map[string]uuid.UUID
}

func loadEmployers(tx *record.Tx) (*employerSet, error) {
	var rows []struct {
		ID   uuid.UUID
		Name string
	}
	// Of two organizations with one name, the older is read last and wins.
	if err := record.Query[organization.Organization](tx).Select("id, name").Order("created_at DESC").Scan(&rows).Error; err != nil {
		return nil, fmt.Errorf("load organization names: %w", err)
	}
	employers := &employerSet{tx: tx, idsByKey: make(map[string]uuid.UUID, len(rows))}
	for _, row := range rows {
		employers.idsByKey[buildCompanyKey(row.Name)] = row.ID
	}
	return employers, nil
}

// findID prefers the organization at which the contact works already. It returns nil for none.
func (s *employerSet) findID(employee *entry, company string) *uuid.UUID {
	if current := employee.findCurrentJob(company); current != nil {
		return &current.OrganizationID
	}
	if id, exists := s.idsByKey[buildCompanyKey(company)]; exists {
		return &id
	}
	return nil
}

func (s *employerSet) createMissing(companies []string) (createdCount int, err error) {
	batch := record.NewBatch[organization.Organization](s.tx)
	for _, company := range companies {
		key := buildCompanyKey(company)
		if _, exists := s.idsByKey[key]; exists {
			continue
		}
		created := &organization.Organization{Name: company}
		if err := batch.Create(created); err != nil {
			return 0, err
		}
		s.idsByKey[key] = created.ID
		createdCount++
	}
	return createdCount, batch.Flush()
}
