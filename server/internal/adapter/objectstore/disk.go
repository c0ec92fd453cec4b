// Package objectstore implements media.Store on a local directory and on an S3-compatible service.
package objectstore

import (
	"context"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"os"
	"path/filepath"
)

// Disk stores each key as a file in one directory.
type Disk struct {
	directory string
}

// NewDisk returns a store that creates directory on its first write.
func NewDisk(directory string) *Disk {
	return &Disk{directory: directory}
}

// Put writes sizeBytes of content and flushes them to disk. A failed write leaves no file.
func (d *Disk) Put(ctx context.Context, key string, content io.Reader, sizeBytes int64) error {
	if err := os.MkdirAll(d.directory, 0o750); err != nil {
		return err
	}
	file, err := os.Create(d.buildPath(key))
	if err != nil {
		return err
	}
	_, err = io.CopyN(file, content, sizeBytes)
	if err := errors.Join(err, file.Sync(), file.Close()); err != nil {
		return errors.Join(fmt.Errorf("write %s: %w", key, err), d.Delete(ctx, key))
	}
	return nil
}

// Open returns the content of key.
func (d *Disk) Open(_ context.Context, key string) (io.ReadSeekCloser, error) {
	return os.Open(d.buildPath(key))
}

// Delete removes key, if it exists.
func (d *Disk) Delete(_ context.Context, key string) error {
	if err := os.Remove(d.buildPath(key)); !errors.Is(err, fs.ErrNotExist) {
		return err
	}
	return nil
}

func (d *Disk) buildPath(key string) string {
	return filepath.Join(d.directory, filepath.Base(key))
}
