// Package fake holds the stand-ins for external services that development and tests hand to the app.
package fake

import "sync"

// Recorder collects what a fake receives. It is safe for concurrent use.
type Recorder[Item any] struct {
	mutex sync.Mutex
	items []Item
}

// Add appends an item.
func (r *Recorder[Item]) Add(item Item) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.items = append(r.items, item)
}

// List returns a copy of the items, oldest first.
func (r *Recorder[Item]) List() []Item {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return append([]Item{}, r.items...)
}
