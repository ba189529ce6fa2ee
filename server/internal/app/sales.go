package app

import (
	"entente/server/internal/proposal"
	"entente/server/internal/sale"
	"entente/server/internal/salesreport"
)

type (
	proposalHandler    = proposal.Handler
	saleHandler        = sale.Handler
	salesReportHandler = salesreport.Handler
)

type salesHandlers struct {
	*proposalHandler
	*saleHandler
	*salesReportHandler
}

func (a *App) wireSales() salesHandlers {
	sale.Register(a.Store)

	return salesHandlers{
		proposalHandler:    proposal.NewHandler(proposal.NewService(a.Store, a.Jobs, a.Documents)),
		saleHandler:        sale.NewHandler(a.Store),
		salesReportHandler: salesreport.NewHandler(a.Store),
	}
}
