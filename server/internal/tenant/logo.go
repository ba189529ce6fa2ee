package tenant

import (
	"bytes"
	"encoding/base64"
	"fmt"
	"image"
	_ "image/jpeg" // Registers the format.
	"image/png"

	"golang.org/x/image/draw"
	_ "golang.org/x/image/webp" // Registers the format.

	"entente/server/internal/apperror"
)

const (
	maxLogoFileBytes = 5 << 20
	// maxLogoPixelCount bounds the memory that decoding takes, whatever the size of the file.
	maxLogoPixelCount = 16_000_000
	// A stored logo fits these bounds, which print sharply at 50 mm.
	maxLogoWidth  = 600
	maxLogoHeight = 300
)

var errNotAnImage = apperror.InvalidField("file", "Choose a PNG, JPEG or WebP image.")

// convertToLogo returns an image file as a PNG data URI within the bounds of a logo.
func convertToLogo(content []byte) (string, error) {
	dimensions, _, err := image.DecodeConfig(bytes.NewReader(content))
	if err != nil || dimensions.Width == 0 || dimensions.Height == 0 {
		return "", errNotAnImage
	}
	if dimensions.Width > maxLogoPixelCount/dimensions.Height {
		return "", apperror.InvalidField("file", "This image is too large. Choose one of at most 16 megapixels.")
	}
	source, _, err := image.Decode(bytes.NewReader(content))
	if err != nil {
		return "", errNotAnImage
	}

	width, height := float64(dimensions.Width), float64(dimensions.Height)
	scale := min(1, maxLogoWidth/width, maxLogoHeight/height)
	logo := image.NewNRGBA(image.Rect(0, 0, max(1, int(width*scale)), max(1, int(height*scale))))
	draw.BiLinear.Scale(logo, logo.Bounds(), source, source.Bounds(), draw.Src, nil)

	var encoded bytes.Buffer
	if err := png.Encode(&encoded, logo); err != nil {
		return "", fmt.Errorf("encode logo: %w", err)
	}
	return logoURIPrefix + base64.StdEncoding.EncodeToString(encoded.Bytes()), nil
}
