package pdf

import (
	"fmt"
	"io"

	"github.com/jung-kurt/gofpdf"
)

const (
	labelPadding         = 3.0
	maximumLabelFontSize = 11.0
)

// LabelSheet is the geometry of a sheet of adhesive labels, in millimetres.
type LabelSheet struct {
	pageSize                PageSize
	columnCount, rowCount   int
	labelWidth, labelHeight float64
	left, top               float64
	columnPitch, rowPitch   float64
}

// LabelSheets holds the supported sheets by Avery code. The figures are from LibreOffice's label data.
var LabelSheets = map[string]LabelSheet{
	"L7160": {PageSizeA4, 3, 7, 63.50, 38.10, 7.20, 15.15, 66.04, 38.10},
	"L7163": {PageSizeA4, 2, 7, 99.06, 38.10, 4.67, 15.15, 101.60, 38.10},
	"L7159": {PageSizeA4, 3, 8, 64.00, 33.86, 6.46, 13.06, 66.54, 33.86},
	"5160":  {PageSizeLetter, 3, 10, 66.68, 25.40, 4.78, 12.70, 69.85, 25.40},
	"5163":  {PageSizeLetter, 2, 5, 101.60, 50.80, 3.96, 12.70, 106.36, 50.80},
}

// GetLabelCount returns the number of labels on one sheet.
func (sheet LabelSheet) GetLabelCount() int {
	return sheet.columnCount * sheet.rowCount
}

// getTextArea returns the padded area of the label at index, counted row by row from 0.
func (sheet LabelSheet) getTextArea(index int) rectangle {
	return rectangle{
		x:      sheet.left + float64(index%sheet.columnCount)*sheet.columnPitch + labelPadding,
		y:      sheet.top + float64(index/sheet.columnCount)*sheet.rowPitch + labelPadding,
		width:  sheet.labelWidth - 2*labelPadding,
		height: sheet.labelHeight - 2*labelPadding,
	}
}

// Labels is a document of label sheets that is being filled.
type Labels struct {
	// HasOutlines draws the edges of every label, for a test print on plain paper.
	HasOutlines bool

	document  *gofpdf.Fpdf
	sheet     LabelSheet
	nextIndex int
}

// NewLabels returns a document whose first label is at startIndex, counted row by row from 0.
func NewLabels(title string, sheet LabelSheet, startIndex int) *Labels {
	document := NewDocument(sheet.pageSize)
	document.SetAutoPageBreak(false, 0)
	document.SetTitle(SanitizeText(title), true)
	return &Labels{document: document, sheet: sheet, nextIndex: startIndex}
}

// Add draws text on the next label, without its empty lines and centred vertically.
func (labels *Labels) Add(text string) {
	index := labels.nextIndex % labels.sheet.GetLabelCount()
	if index == 0 || labels.GetPageCount() == 0 {
		labels.addPage()
	}
	area := labels.sheet.getTextArea(index)
	address := fitAddress(labels.document, text, area, maximumLabelFontSize)
	drawAddress(labels.document, address, area.x, area.y+(area.height-address.getHeight())/2)
	labels.nextIndex++
}

func (labels *Labels) addPage() {
	labels.document.AddPage()
	if !labels.HasOutlines {
		return
	}
	labels.document.SetDrawColor(int(borderColor.R), int(borderColor.G), int(borderColor.B))
	for index := range labels.sheet.GetLabelCount() {
		area := labels.sheet.getTextArea(index)
		labels.document.Rect(area.x-labelPadding, area.y-labelPadding, labels.sheet.labelWidth, labels.sheet.labelHeight, "D")
	}
}

// GetPageCount returns the number of sheets so far.
func (labels *Labels) GetPageCount() int {
	return labels.document.PageCount()
}

// Write finishes the document and writes it to writer.
func (labels *Labels) Write(writer io.Writer) error {
	if err := labels.document.Output(writer); err != nil {
		return fmt.Errorf("write %d label sheets: %w", labels.GetPageCount(), err)
	}
	return nil
}
