package app

import "entente/server/internal/campaign"

type campaignHandler = campaign.Service

func (a *App) wireCampaigns() *campaignHandler {
	return campaign.NewService(campaign.Dependencies{Config: a.Config, Store: a.Store, Mailer: a.Mailer, Jobs: a.Jobs})
}
