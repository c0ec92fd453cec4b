// Package sliceutil holds the slice functions that the standard library lacks.
package sliceutil

// Map converts each item. The result is never nil, so it encodes as a JSON array.
func Map[Item, Result any](items []Item, convert func(Item) Result) []Result {
	results := make([]Result, len(items))
	for index, item := range items {
		results[index] = convert(item)
	}
	return results
}

// IndexBy returns the items by key. The last item wins when two share a key.
func IndexBy[Item any, Key comparable](items []Item, getKey func(Item) Key) map[Key]Item {
	itemsByKey := make(map[Key]Item, len(items))
	for _, item := range items {
		itemsByKey[getKey(item)] = item
	}
	return itemsByKey
}

// OmitNil returns the values of the pointers that are not nil.
func OmitNil[Value any](pointers ...*Value) []Value {
	values := make([]Value, 0, len(pointers))
	for _, pointer := range pointers {
		if pointer != nil {
			values = append(values, *pointer)
		}
	}
	return values
}
