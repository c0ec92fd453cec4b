package media

import (
	"errors"
	"fmt"
	"io"
	"math"
	"os"

	"github.com/abema/go-mp4"

	"redcrest/server/internal/problem"
)

const (
	maxClipDurationSec = 60
	// These bound the work that a malformed container can cause.
	maxBoxCount         = 1000
	maxMetadataBoxBytes = 4 << 20
)

// clipInspector collects what the boxes of an MP4 or MOV container declare. It never reads the sample tables.
type clipInspector struct {
	fileSizeBytes uint64
	boxCount      int
	timescale     uint32
	// duration is in units of 1/timescale seconds.
	duration      uint64
	width, height int
	metadataBoxes []mp4.BoxInfo
}

// processClip checks the duration and erases the container's metadata, which can hold the recording location.
func processClip(file *os.File, sizeBytes int64, fileName string) (processedUpload, error) {
	clip := clipInspector{fileSizeBytes: uint64(sizeBytes)} //nolint:gosec // A file size is not negative.
	if _, err := mp4.ReadBoxStructure(io.NewSectionReader(file, 0, sizeBytes), clip.visitBox); err != nil {
		return processedUpload{}, newUnsupportedError("parse clip: %v", err)
	}
	if clip.timescale == 0 || clip.duration == 0 || clip.width == 0 || clip.height == 0 {
		return processedUpload{}, newUnsupportedError("clip has no duration or no video track")
	}
	durationSec := math.Round(float64(clip.duration) / float64(clip.timescale))
	if durationSec > maxClipDurationSec {
		return processedUpload{}, problem.Invalid("clip_too_long", "clip of %.0f seconds exceeds %d", durationSec, maxClipDurationSec)
	}
	for _, box := range clip.metadataBoxes {
		if err := eraseBox(file, box); err != nil {
			return processedUpload{}, fmt.Errorf("erase %s box: %w", box.Type, err)
		}
	}
	return processedUpload{
		width:       clip.width,
		height:      clip.height,
		durationSec: new(max(1, int(durationSec))),
		filesByName: map[string]*io.SectionReader{fileName: io.NewSectionReader(file, 0, sizeBytes)},
	}, nil
}

func (c *clipInspector) visitBox(handle *mp4.ReadHandle) (any, error) {
	box := handle.BoxInfo
	if c.boxCount++; c.boxCount > maxBoxCount {
		return nil, fmt.Errorf("container has more than %d boxes", maxBoxCount)
	}
	if box.Size < box.HeaderSize || box.Size > c.fileSizeBytes-box.Offset {
		return nil, fmt.Errorf("box at offset %d has invalid size %d", box.Offset, box.Size)
	}
	switch box.Type {
	case mp4.BoxTypeMoov(), mp4.BoxTypeTrak():
		return handle.Expand()
	case mp4.BoxTypeMvhd(), mp4.BoxTypeTkhd():
		return nil, c.readHeader(handle)
	case mp4.BoxTypeMvex():
		return nil, errors.New("a fragmented container does not declare its duration")
	case mp4.BoxTypeUdta(), mp4.BoxTypeMeta():
		if box.Size > maxMetadataBoxBytes {
			return nil, fmt.Errorf("%s box exceeds %d bytes", box.Type, maxMetadataBoxBytes)
		}
		c.metadataBoxes = append(c.metadataBoxes, box)
	}
	return nil, nil
}

func (c *clipInspector) readHeader(handle *mp4.ReadHandle) error {
	payload, _, err := handle.ReadPayload()
	switch header := payload.(type) {
	case *mp4.Mvhd:
		c.timescale, c.duration = header.Timescale, max(c.duration, header.GetDuration())
	case *mp4.Tkhd:
		c.duration = max(c.duration, header.GetDuration())
		if c.width == 0 {
			c.width, c.height = int(header.GetWidthInt()), int(header.GetHeightInt())
			// The first entry of the display matrix is the cosine of the rotation.
			if header.Matrix[0] == 0 {
				c.width, c.height = c.height, c.width
			}
		}
	}
	return err
}

// eraseBox overwrites a box with a zeroed free box of the same size, which keeps the sample offsets valid.
func eraseBox(file io.WriteSeeker, box mp4.BoxInfo) error {
	if _, err := box.SeekToStart(file); err != nil {
		return err
	}
	box.Type = mp4.BoxTypeFree()
	if _, err := mp4.WriteBoxInfo(file, &box); err != nil {
		return err
	}
	_, err := file.Write(make([]byte, box.Size-box.HeaderSize))
	return err
}
