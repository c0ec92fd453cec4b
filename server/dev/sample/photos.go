package sample

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"redcrest/server/internal/apitypes"
	"redcrest/server/internal/profile"
)

// ClipPath locates the sample clip in Assets.
const ClipPath = "assets/photos/clip.mp4"

var sampleFanPhotos = []struct {
	assetName, handle, caption string
	age                        time.Duration
}{
	{"stadium", "sec114_sam", "Under the lights from section 114. Nothing like it.", 40 * time.Minute},
	{"tailgate", "tailgate_ty", "Lot C is up and the brisket is on. Come say hi.", 3 * time.Hour},
	{"court", "hoops_hana", "First look at the new floor 🏀", 9 * time.Hour},
	{"band", "bandgeek_bea", "Three weeks of rehearsal for this one formation. Worth it.", 26 * time.Hour},
	{"sunset", fanHandle, "Stayed late and got this.", 50 * time.Hour},
	{"confetti", premiumHandle, "Still finding confetti in my jacket.", 75 * time.Hour},
	{"diamond", "dugout_di", "Perfect day for a doubleheader.", 100 * time.Hour},
	{"fireworks", "BirdGang88", "That's how you close out a home stand!", 140 * time.Hour},
	{"volleyball", "libero_liv", "", 170 * time.Hour},
}

func (s *season) loadPhotos(ctx context.Context) error {
	for _, photo := range sampleFanPhotos {
		s.setTime(s.now.Add(-photo.age))
		author := s.users[photo.handle]
		mediaID, err := s.uploadSamplePhoto(ctx, author, photo.assetName)
		if err != nil {
			return err
		}
		if _, err := s.app.FanPhotos.AddPhoto(ctx, author.ID, apitypes.FanPhotoInput{MediaID: mediaID, Caption: photo.caption}, nil); err != nil {
			return err
		}
	}
	return nil
}

// uploadSamplePhoto uploads assets/photos/<assetName>.jpg as owner and returns its media ID.
func (s *season) uploadSamplePhoto(ctx context.Context, owner profile.Profile, assetName string) (uuid.UUID, error) {
	return s.uploadAsset(ctx, owner, "assets/photos/"+assetName+".jpg")
}

// uploadSampleClip uploads the sample clip as owner and returns its media ID.
func (s *season) uploadSampleClip(ctx context.Context, owner profile.Profile) (uuid.UUID, error) {
	return s.uploadAsset(ctx, owner, ClipPath)
}

func (s *season) uploadAsset(ctx context.Context, owner profile.Profile, assetPath string) (uuid.UUID, error) {
	file, err := Assets.Open(assetPath)
	if err != nil {
		return uuid.Nil, err
	}
	defer file.Close()
	uploaded, err := s.app.Media.Upload(ctx, owner, file, 0)
	if err != nil {
		return uuid.Nil, fmt.Errorf("upload %s: %w", assetPath, err)
	}
	return uploaded.ID, nil
}
