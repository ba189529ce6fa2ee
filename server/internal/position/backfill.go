package position

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"entente/server/internal/contact"
	"entente/server/internal/database"
	"entente/server/internal/geocode"
	"entente/server/internal/organization"
	"entente/server/internal/principal"
	"entente/server/internal/record"
	"entente/server/internal/tenant"
)

// BackfillTask is the name under which Backfill is scheduled.
const BackfillTask = "backfill-positions"

// isUnlocated matches the predicate of the unlocated indexes.
const isUnlocated = "lat IS NULL AND (city <> '' OR postcode <> '')"

type addressRow struct {
	ID uuid.UUID
	geocode.Address
}

// Backfill geocodes the stored records that have an address and no coordinates: those that predate
// the write rule, and those that a newer gazetteer knows.
func Backfill(ctx context.Context, db *gorm.DB, store *record.Store) error {
	var workspaces []tenant.Workspace
	if err := db.WithContext(ctx).Select("tenant_id", "country").Find(&workspaces).Error; err != nil {
		return fmt.Errorf("list workspaces: %w", err)
	}
	var errs []error
	for _, workspace := range workspaces {
		tenantContext := principal.NewContext(ctx, principal.NewSystem(workspace.TenantID))
		errs = append(errs,
			backfillTable[organization.Organization](tenantContext, store, workspace.Country),
			backfillTable[contact.Contact](tenantContext, store, workspace.Country))
	}
	return errors.Join(errs...)
}

func backfillTable[T record.Model](ctx context.Context, store *record.Store, defaultCountry string) error {
	for lastID := uuid.Nil; ; {
		rows, err := findUnlocated[T](store.Read(ctx), "id > ?", lastID)
		if err != nil || len(rows) == 0 {
			return err
		}
		firstID := rows[0].ID
		lastID = rows[len(rows)-1].ID
		// A page of unknown addresses must not take the tenant's clock.
		if len(groupByPoint(rows, defaultCountry)) == 0 {
			continue
		}
		err = store.Write(ctx, func(tx *record.Tx) error {
			return locateRange[T](tx, firstID, lastID, defaultCountry)
		})
		if err != nil {
			return err
		}
	}
}

// locateRange reads the rows again, because a user may have changed an address before tx began.
func locateRange[T record.Model](tx *record.Tx, firstID, lastID uuid.UUID, defaultCountry string) error {
	rows, err := findUnlocated[T](tx, "id BETWEEN ? AND ?", firstID, lastID)
	if err != nil {
		return err
	}
	for point, ids := range groupByPoint(rows, defaultCountry) {
		values := map[string]any{"lat": point.Lat, "lng": point.Lng}
		if err := record.UpdateDerived[T](tx, values, "id = ANY(?)", database.UUIDArray(ids)); err != nil {
			return err
		}
	}
	return nil
}

func findUnlocated[T record.Model](reader record.Reader, condition string, arguments ...any) ([]addressRow, error) {
	var rows []addressRow
	err := record.Query[T](reader).Select("id", "city", "region", "postcode", "country").
		Where(isUnlocated).Where(condition, arguments...).Order("id").Limit(record.BatchSize).Scan(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("find records without coordinates: %w", err)
	}
	return rows, nil
}

func groupByPoint(rows []addressRow, defaultCountry string) map[geocode.Point][]uuid.UUID {
	idsByPoint := map[geocode.Point][]uuid.UUID{}
	for _, row := range rows {
		if point, ok := geocode.Locate(row.Address, defaultCountry); ok {
			idsByPoint[point] = append(idsByPoint[point], row.ID)
		}
	}
	return idsByPoint
}
