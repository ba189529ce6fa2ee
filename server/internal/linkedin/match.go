package linkedin

import (
	"slices"

	"entente/server/internal/jobsuggestion"
	"entente/server/internal/socialprofile"
)

// What a connection and its candidates have in common.
const (
	matchProfile        = "profile"
	matchEmail          = "email"
	matchNameAndCompany = "nameAndCompany"
	matchName           = "name"
	matchNone           = "none"
)

const maxCandidateCount = 5

// findMatch returns one candidate for a certain match, and the namesakes for matchName.
func (d *directory) findMatch(connection Connection) (match string, candidates []*entry) {
	if found := d.byURL[connection.ProfileURL]; found != nil {
		return matchProfile, []*entry{found}
	}
	if found := d.byEmail[connection.Email]; found != nil {
		return matchEmail, []*entry{found}
	}
	var colleagues, others []*entry
	for _, sortKey := range listSortKeys(connection) {
		for _, namesake := range d.bySortKey[sortKey] {
			switch {
			case slices.Contains(colleagues, namesake) || slices.Contains(others, namesake):
			case namesake.findCurrentJob(connection.Company) != nil:
				colleagues = append(colleagues, namesake)
			default:
				others = append(others, namesake)
			}
		}
	}
	if len(colleagues) == 1 && !colleagues[0].hasOtherProfile(connection) {
		return matchNameAndCompany, colleagues
	}
	if candidates = slices.Concat(colleagues, others); len(candidates) > 0 {
		return matchName, candidates[:min(len(candidates), maxCandidateCount)]
	}
	return matchNone, nil
}

func isCertain(match string) bool {
	return match != matchName && match != matchNone
}

func (e *entry) hasOtherProfile(connection Connection) bool {
	stored := e.contact.SocialURLs[socialprofile.LinkedIn]
	return stored != "" && connection.ProfileURL != "" && stored != connection.ProfileURL
}

// findCurrentJob returns the contact's current employment at company, or nil.
func (e *entry) findCurrentJob(company string) *job {
	for index, each := range e.jobs {
		if each.IsCurrent && buildCompanyKey(each.OrganizationName) == buildCompanyKey(company) {
			return &e.jobs[index]
		}
	}
	return nil
}

// isSameJob takes an empty position on LinkedIn as no evidence of a change.
func isSameJob(connection Connection, company, position string) bool {
	return buildCompanyKey(company) == buildCompanyKey(connection.Company) &&
		(connection.Position == "" || buildPositionKey(position) == buildPositionKey(connection.Position))
}

// needsSuggestion reports whether the job of connection is neither among the contact's recent
// employments nor suggested already. An older employment does not count: the contact has returned to it.
func (e *entry) needsSuggestion(connection Connection) bool {
	return connection.Company != "" &&
		!slices.ContainsFunc(e.jobs, func(each job) bool {
			return each.IsRecent && isSameJob(connection, each.OrganizationName, each.RoleTitle)
		}) &&
		!slices.ContainsFunc(e.suggestions, func(each jobsuggestion.Suggestion) bool { return isSameJob(connection, each.Company, each.Position) })
}
