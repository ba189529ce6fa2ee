// Package position keeps the coordinates of contacts and organizations in step with their addresses.
package position

import (
	"entente/server/internal/contact"
	"entente/server/internal/geocode"
	"entente/server/internal/organization"
	"entente/server/internal/record"
	"entente/server/internal/relation"
	"entente/server/internal/tenant"
)

// Register adds the geocoding rule to the writes of contacts and organizations.
func Register(store *record.Store) {
	record.BeforeWrite(store, updatePosition[contact.Contact])
	record.BeforeWrite(store, updatePosition[organization.Organization])
}

// updatePosition keeps coordinates that a client sent until the address changes, and derives all
// others from the address.
func updatePosition[T record.Model, P relation.Model[T]](tx *record.Tx, change record.Change[T]) error {
	if change.Action == record.ActionDelete {
		return nil
	}
	details := P(change.Current).GetDetails()
	if details.Lat != nil && change.HasChanged("lat", "lng") {
		details.HasManualPin = true
		return nil
	}
	isPinReset := !details.HasManualPin && change.HasChanged("hasManualPin")
	if details.Lat != nil && !isPinReset && !change.HasChanged("address", "postcode", "city", "region", "country") {
		return nil
	}

	details.Lat, details.Lng, details.HasManualPin = nil, nil, false
	if details.City == "" && details.Postcode == "" {
		return nil
	}
	var defaultCountry string
	if details.Country == "" {
		workspace, err := record.LoadOnce(tx, func() (*tenant.Workspace, error) { return tenant.GetWorkspace(tx) })
		if err != nil {
			return err
		}
		defaultCountry = workspace.Country
	}
	address := geocode.Address{City: details.City, Region: details.Region, Postcode: details.Postcode, Country: details.Country}
	if point, ok := geocode.Locate(address, defaultCountry); ok {
		details.Lat, details.Lng = &point.Lat, &point.Lng
	}
	return nil
}
