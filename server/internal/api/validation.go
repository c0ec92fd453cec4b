package api

import (
	"errors"
	"io"
	"net/http"
	"net/url"
	"strings"
	"unicode"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/gin-gonic/gin"

	"redcrest/server/internal/calendar"
	"redcrest/server/internal/problem"
)

const maxBodyBytes = 256 << 10

var errUnstorableText = errors.New("text contains a NUL character or invalid UTF-8")

func init() {
	openapi3.DefineStringFormatValidator("date", openapi3.NewCallbackValidator(func(text string) error {
		_, err := calendar.ParseDate(text)
		return err
	}))
	openapi3filter.RegisterBodyDecoder("application/json", decodeTrimmedJSON)
}

func validateRequest(c *gin.Context, current *operation) error {
	query, err := url.QueryUnescape(c.Request.URL.RawQuery)
	if err != nil || !isStorableText(query) || !isStorableText(c.Request.URL.Path) {
		return problem.Invalid("invalid_request", "URL is malformed or its %v", errUnstorableText)
	}
	if !current.streamsBody {
		c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxBodyBytes)
	}
	pathParams := make(map[string]string, len(c.Params))
	for _, param := range c.Params {
		pathParams[param.Key] = param.Value
	}
	err = openapi3filter.ValidateRequest(c.Request.Context(), &openapi3filter.RequestValidationInput{
		Request:    c.Request,
		PathParams: pathParams,
		Route:      current.route,
		Options: &openapi3filter.Options{
			ExcludeRequestBody:  current.streamsBody,
			SkipSettingDefaults: true,
			// Handlers receive the value that was validated instead of a second, case-insensitive decode.
			KeepValidatedValue: true,
		},
	})
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); err == nil || isTooLarge {
		return err
	}
	// The lines after the first repeat the schema and the submitted value.
	reason, _, _ := strings.Cut(err.Error(), "\n")
	return problem.Invalid("invalid_request", "%s", reason)
}

// decodeTrimmedJSON trims every string, so that length limits apply to what is stored.
func decodeTrimmedJSON(body io.Reader, header http.Header, schema *openapi3.SchemaRef, encoding openapi3filter.EncodingFn) (any, error) {
	value, err := openapi3filter.JSONBodyDecoder(body, header, schema, encoding)
	if err != nil {
		return nil, err
	}
	return trimStrings(value)
}

func trimStrings(value any) (_ any, err error) {
	switch typed := value.(type) {
	case string:
		if !isStorableText(typed) {
			return nil, errUnstorableText
		}
		return strings.TrimFunc(typed, isJavaScriptWhitespace), nil
	case []any:
		for index, item := range typed {
			if typed[index], err = trimStrings(item); err != nil {
				return nil, err
			}
		}
	case map[string]any:
		for key, item := range typed {
			if typed[key], err = trimStrings(item); err != nil {
				return nil, err
			}
		}
	}
	return value, nil
}

// isJavaScriptWhitespace matches String.prototype.trim, so that the app and the server count the same length.
func isJavaScriptWhitespace(character rune) bool {
	return character == '\uFEFF' || (unicode.IsSpace(character) && character != '\u0085')
}

func isStorableText(text string) bool {
	return utf8.ValidString(text) && !strings.ContainsRune(text, 0)
}
