package merge

import (
	"cmp"
	"fmt"
	"maps"
	"slices"
	"strings"
	"unicode/utf16"

	"github.com/google/uuid"

	"entente/server/internal/apperror"
	"entente/server/internal/database"
	"entente/server/internal/label"
	"entente/server/internal/record"
	"entente/server/internal/relation"
)

// These equal the limits in openapi/relation.yaml, so that the kept record stays editable.
const (
	maxNotesLength     = 20_000
	maxLabelCount      = 100
	maxProfileCount    = 20
	maxOtherEmailCount = 50
)

// fieldCombiner applies a user's choices, and lists the fields in which the two records differ.
type fieldCombiner struct {
	takenFields []string
	choices     []string
	additions   []string
}

func newFieldCombiner(takenFields []string) *fieldCombiner {
	return &fieldCombiner{takenFields: takenFields, choices: []string{}, additions: []string{}}
}

// offerChoice lists name as a choice, and reports whether the merged record's value was chosen.
func (f *fieldCombiner) offerChoice(name string) bool {
	f.choices = append(f.choices, name)
	return slices.Contains(f.takenFields, name)
}

func (f *fieldCombiner) logAddition(name string) {
	f.additions = append(f.additions, name)
}

func (f *fieldCombiner) checkTakenFields() error {
	for _, name := range f.takenFields {
		if !slices.Contains(f.choices, name) {
			return apperror.InvalidField("takenFields", "The two don't differ in one of the chosen fields.")
		}
	}
	return nil
}

// chooseValue fills an empty kept value, and lets the user choose between two that differ.
func chooseValue[V comparable](fields *fieldCombiner, name string, kept, merged V) V {
	var empty V
	switch {
	case merged == empty || merged == kept:
		return kept
	case kept == empty:
		fields.logAddition(name)
		return merged
	case fields.offerChoice(name):
		return merged
	default:
		return kept
	}
}

// chooseOptional is chooseValue for a nullable field.
func chooseOptional[V comparable](fields *fieldCombiner, name string, kept, merged *V) *V {
	if kept != nil && merged != nil && *kept == *merged {
		return kept
	}
	return chooseValue(fields, name, kept, merged)
}

func uniteLists[V comparable](fields *fieldCombiner, name string, kept, merged database.List[V]) database.List[V] {
	united := database.Deduplicate(slices.Concat(kept, merged))
	if len(united) > len(kept) {
		fields.logAddition(name)
	}
	return united
}

// combineDetails replaces the lists and maps of result, which it shares with the kept record.
func combineDetails(reader record.Reader, fields *fieldCombiner, result, merged *relation.Details) error {
	result.Email = chooseValue(fields, "email", result.Email, merged.Email)
	result.Phone = chooseValue(fields, "phone", result.Phone, merged.Phone)
	combineAddress(fields, result, merged)
	result.SocialURLs = combineProfiles(fields, result.SocialURLs, merged.SocialURLs)
	result.OwnerID = chooseValue(fields, "ownerId", result.OwnerID, merged.OwnerID)
	result.Notes = joinNotes(fields, result.Notes, merged.Notes)

	// A record keeps the id of a deleted label, but cannot gain one.
	var labelIDs []uuid.UUID
	err := record.Query[label.Label](reader).Where("id = ANY(?)", database.UUIDArray(merged.Labels)).
		Order("sort_key").Pluck("id", &labelIDs).Error
	if err != nil {
		return fmt.Errorf("find labels of the merged record: %w", err)
	}
	result.Labels = uniteLists(fields, "labels", result.Labels, labelIDs)
	return nil
}

func listAddressParts(details *relation.Details) []string {
	return []string{details.Address, details.Postcode, details.City, details.Region, details.Country}
}

// coversAddress reports whether details has every part of the address of other.
func coversAddress(details, other *relation.Details) bool {
	return slices.EqualFunc(listAddressParts(details), listAddressParts(other), func(part, otherPart string) bool {
		return strings.EqualFold(part, cmp.Or(otherPart, part))
	})
}

// combineAddress takes one address whole, since parts of two make no address.
func combineAddress(fields *fieldCombiner, result, merged *relation.Details) {
	switch {
	case coversAddress(result, merged):
		if coversAddress(merged, result) && merged.HasManualPin && !result.HasManualPin {
			result.Lat, result.Lng = merged.Lat, merged.Lng
		}
		return
	case coversAddress(merged, result):
		fields.logAddition("address")
	case !fields.offerChoice("address"):
		return
	}
	result.Address, result.Postcode, result.City = merged.Address, merged.Postcode, merged.City
	result.Region, result.Country = merged.Region, merged.Country
	if merged.HasManualPin {
		result.Lat, result.Lng = merged.Lat, merged.Lng
	}
}

func combineProfiles(fields *fieldCombiner, kept, merged database.Map[string]) database.Map[string] {
	combined := database.Map[string]{}
	maps.Copy(combined, kept)
	for _, network := range slices.Sorted(maps.Keys(merged)) {
		combined[network] = chooseValue(fields, "socialUrls."+network, kept[network], merged[network])
	}
	return combined
}

func joinNotes(fields *fieldCombiner, kept, merged string) string {
	if strings.TrimSpace(merged) == "" || strings.TrimSpace(merged) == strings.TrimSpace(kept) {
		return kept
	}
	fields.logAddition("notes")
	return strings.TrimSpace(strings.TrimSpace(kept) + "\n\n" + strings.TrimSpace(merged))
}

func checkDetailLimits(result *relation.Details) error {
	switch {
	case len(utf16.Encode([]rune(result.Notes))) > maxNotesLength:
		return newLimitError("notes")
	case len(result.Labels) > maxLabelCount:
		return newLimitError("labels")
	case len(result.SocialURLs) > maxProfileCount:
		return newLimitError("social profiles")
	default:
		return nil
	}
}

func newLimitError(fieldLabel string) error {
	return apperror.Refused("merge_too_large", "Together these two have more "+fieldLabel+" than fit. Remove some first.")
}
