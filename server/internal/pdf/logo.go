package pdf

import (
	"bytes"
	"fmt"
	"image"
	"image/draw"
	_ "image/jpeg" // Registers the JPEG decoder.
	"image/png"

	"github.com/jung-kurt/gofpdf"
)

const (
	logoImageName         = "logo"
	maximumLogoPixelCount = 16_000_000
)

// DrawLogo draws the PNG or JPEG image in content with its top left corner at (x, y), as large as
// fits in maximumWidth by maximumHeight.
func DrawLogo(document *gofpdf.Fpdf, content []byte, x, y, maximumWidth, maximumHeight float64) error {
	normalizedContent, size, err := normalizeLogo(content)
	if err != nil {
		return err
	}
	options := gofpdf.ImageOptions{ImageType: "PNG"}
	document.RegisterImageOptionsReader(logoImageName, options, normalizedContent)
	scale := min(maximumWidth/float64(size.X), maximumHeight/float64(size.Y))
	document.ImageOptions(logoImageName, x, y, float64(size.X)*scale, float64(size.Y)*scale, false, options, 0, "")
	return nil
}

// normalizeLogo re-encodes content as an opaque 8-bit PNG, because gofpdf refuses interlaced and
// 16-bit files.
func normalizeLogo(content []byte) (*bytes.Buffer, image.Point, error) {
	config, _, err := image.DecodeConfig(bytes.NewReader(content))
	if err != nil {
		return nil, image.Point{}, fmt.Errorf("decode logo header: %w", err)
	}
	if config.Width*config.Height > maximumLogoPixelCount {
		return nil, image.Point{}, fmt.Errorf("logo of %d by %d pixels exceeds %d pixels", config.Width, config.Height, maximumLogoPixelCount)
	}
	source, _, err := image.Decode(bytes.NewReader(content))
	if err != nil {
		return nil, image.Point{}, fmt.Errorf("decode logo: %w", err)
	}
	canvas := image.NewRGBA(source.Bounds())
	draw.Draw(canvas, canvas.Bounds(), image.White, image.Point{}, draw.Src)
	draw.Draw(canvas, canvas.Bounds(), source, source.Bounds().Min, draw.Over)

	var buffer bytes.Buffer
	if err := png.Encode(&buffer, canvas); err != nil {
		return nil, image.Point{}, fmt.Errorf("encode logo: %w", err)
	}
	return &buffer, canvas.Bounds().Size(), nil
}
