package employment

import (
	"slices"

	"github.com/google/uuid"

	"entente/server/internal/activity"
	"entente/server/internal/api"
	"entente/server/internal/apperror"
	"entente/server/internal/contact"
	"entente/server/internal/jobsuggestion"
	"entente/server/internal/record"
)

const callDurationMin = 15

// changeJob ends one employment, starts another, moves the work address, names the successor and
// plans a call, as far as request asks for each.
func changeJob(tx *record.Tx, contactID uuid.UUID, request *api.JobChange) error {
	contactID, err := record.ResolveMergedID[contact.Contact](tx, contactID)
	if err != nil {
		return err
	}
	if _, err := record.Get[contact.Contact](tx, contactID); err != nil {
		return err
	}
	if err := validateJobChange(contactID, request); err != nil {
		return err
	}
	if request.EndedEmployment != nil {
		if err := endEmployment(tx, contactID, request); err != nil {
			return err
		}
	}
	if started := request.NewEmployment; started != nil {
		err := startEmployment(tx, &Employment{
			Base:           record.Base{ID: started.ID},
			ContactID:      contactID,
			OrganizationID: started.OrganizationID,
			RoleTitle:      started.RoleTitle,
			StartDate:      &started.StartDate,
		})
		if err != nil {
			return err
		}
	}
	if err := replaceEmail(tx, contactID, request); err != nil {
		return err
	}
	if request.SuggestionID != nil {
		if err := jobsuggestion.Accept(tx, contactID, *request.SuggestionID); err != nil {
			return err
		}
	}
	return planCall(tx, contactID, request)
}

func validateJobChange(contactID uuid.UUID, request *api.JobChange) error {
	fields := apperror.Fields{}
	fields.Check(request.EndedEmployment != nil || request.NewEmployment != nil,
		"newEmployment", "End a job, start a new one, or both.")
	if successor := request.Successor; successor != nil {
		fields.Check(request.EndedEmployment != nil, "successor", "Choose the job that the successor takes over.")
		fields.Check(successor.ContactID != contactID, "successor", "Choose someone else as the successor.")
	}
	return fields.Err()
}

func endEmployment(tx *record.Tx, contactID uuid.UUID, request *api.JobChange) error {
	ended, err := record.FindFirst[Employment](tx, "id = ? AND contact_id = ?", request.EndedEmployment.ID, contactID)
	if err != nil {
		return err
	}
	if ended == nil {
		return apperror.InvalidField("endedEmployment", "This employment no longer exists.")
	}
	ended.EndDate = &request.EndedEmployment.EndDate
	if request.NewEmployment != nil {
		ended.IsPrimary = false
	}
	if err := record.Update(tx, ended); err != nil || request.Successor == nil {
		return err
	}
	return startEmployment(tx, &Employment{
		Base:           record.Base{ID: request.Successor.EmploymentID},
		ContactID:      request.Successor.ContactID,
		OrganizationID: ended.OrganizationID,
		RoleTitle:      request.Successor.RoleTitle,
		StartDate:      &request.Successor.StartDate,
	})
}

// startEmployment makes employment primary unless its contact keeps another primary one.
func startEmployment(tx *record.Tx, employment *Employment) error {
	hasPrimary, err := record.Exists[Employment](tx,
		"contact_id = ? AND is_primary AND (end_date IS NULL OR end_date > ?)", employment.ContactID, employment.StartDate)
	if err != nil {
		return err
	}
	employment.IsPrimary = !hasPrimary
	return record.Create(tx, employment)
}

func replaceEmail(tx *record.Tx, contactID uuid.UUID, request *api.JobChange) error {
	if !request.MoveEmailToOther && request.NewEmail == "" {
		return nil
	}
	person, err := record.Get[contact.Contact](tx, contactID)
	if err != nil {
		return err
	}
	if request.MoveEmailToOther {
		person.OtherEmails = append(slices.Clone(person.OtherEmails), person.Email)
	}
	person.Email = request.NewEmail
	return record.Update(tx, person)
}

func planCall(tx *record.Tx, contactID uuid.UUID, request *api.JobChange) error {
	if request.Call == nil {
		return nil
	}
	call := activity.Activity{
		Base:        record.Base{ID: request.Call.ID},
		Type:        activity.TypeCall,
		Subject:     request.Call.Subject,
		StartAt:     request.Call.StartAt,
		DurationMin: callDurationMin,
		ContactID:   &contactID,
	}
	if request.NewEmployment != nil {
		call.OrganizationID = &request.NewEmployment.OrganizationID
	}
	return record.Create(tx, &call)
}
