package app

// handlers implements api.StrictServerInterface with the methods of every feature's handlers.
type handlers struct {
	statusHandler
	accountHandlers
	relationHandlers
	salesHandlers
	mailHandlers
	officeHandlers
	*campaignHandler
	reportingHandlers
	socialHandlers
	trashHandlers
	*privacyHandler
}

// wireFeatures registers every entity, rule and job. Each feature is wired in a file of its own.
func (a *App) wireFeatures() (*handlers, error) {
	all := &handlers{}
	var err error
	all.statusHandler = a.wireStatus()
	all.accountHandlers = a.wireAccounts()
	all.relationHandlers = a.wireRelations()
	a.wirePlainEntities()
	all.salesHandlers = a.wireSales()
	all.officeHandlers = a.wireOffice()
	all.campaignHandler = a.wireCampaigns()
	all.reportingHandlers = a.wireReporting()
	all.socialHandlers = a.wireSocial()
	a.wireNetwork()
	all.trashHandlers = a.wireTrash()
	if all.mailHandlers, err = a.wireMail(); err != nil {
		return nil, err
	}
	all.privacyHandler = a.wirePrivacy()
	return all, nil
}
