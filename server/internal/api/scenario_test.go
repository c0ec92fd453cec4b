package api_test

import (
	"fmt"
	"image"
	"net/url"
	"slices"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"

	"redcrest/server/internal/media/mediatest"
	"redcrest/server/internal/servertest"
)

// scenario builds a valid request for one operation, and creates the rows that the request refers to.
type scenario struct {
	*fixture
	operation operation
	caller    *servertest.Client
	// owner creates the posts and redemptions, and host the shows and insider items.
	owner, host *servertest.Client
	boardID     string

	fixtureValues map[string]any
	// The input at replacedPath, if there is one, gets replacement instead of its valid value.
	replacedPath string
	replacement  any
}

// newScenario returns a scenario with a new caller, who owns every row that their role can create.
func (f *fixture) newScenario(current operation, callerRole role) *scenario {
	s := &scenario{
		fixture: f, operation: current, caller: f.server.Anonymous, host: f.otherInsider,
		boardID: "tailgate", fixtureValues: map[string]any{},
	}
	if callerRole == anonymous {
		s.owner = f.server.CreateUser(userOptionsByRole[fan])
	} else {
		s.caller = f.server.CreateUser(userOptionsByRole[callerRole])
		s.owner = s.caller
	}
	if callerRole == insider {
		s.host = s.caller
	}
	for _, operationID := range prerequisiteOperations[current.id] {
		s.runOperation(operationID, s.owner)
	}
	return s
}

func (s *scenario) sendRequest() *servertest.Response {
	if s.operation.id == "uploadMedia" {
		return mediatest.SendFile(s.caller, mediatest.EncodePNG(image.NewGray(image.Rect(0, 0, 4, 3))))
	}
	client, path, query := s.caller, s.operation.path, url.Values{}
	for _, reference := range s.operation.parameters {
		parameter := reference.Value
		if !parameter.Required && !s.needsOptionalInput(parameter.Name) {
			continue
		}
		text := fmt.Sprint(s.buildValue(parameter.Name, parameter.Schema.Value))
		switch parameter.In {
		case openapi3.ParameterInPath:
			path = strings.Replace(path, "{"+parameter.Name+"}", url.PathEscape(text), 1)
		case openapi3.ParameterInQuery:
			query.Set(parameter.Name, text)
		default:
			client = client.WithHeader(parameter.Name, text)
		}
	}
	var body any
	if s.operation.bodySchema != nil {
		body = s.buildValue("body", s.operation.bodySchema)
	}
	return client.Send(s.operation.method, path+"?"+query.Encode(), body)
}

func (s *scenario) needsOptionalInput(path string) bool {
	switch {
	case isWithinPath(s.replacedPath, path):
		return true
	case s.operation.id == "createBankItem" || s.operation.id == "updateBankItem":
		return banksByBodyPath[path] == s.getFixtureValue("bank")
	case s.operation.id == "updateOwnProfile":
		return path == "body.flairId"
	default:
		return s.operation.id == "followGame" && path == "startsOnDevice"
	}
}

func (s *scenario) buildValue(path string, schema *openapi3.Schema) any {
	if path == s.replacedPath {
		return s.replacement
	}
	if value := s.getFixtureValue(strings.TrimPrefix(path, "body.")); value != nil {
		return value
	}
	switch schema = unwrapSchema(schema); {
	case len(schema.Enum) > 0:
		return schema.Enum[0]
	case schema.Type.Is("object"):
		return s.buildObject(path, schema)
	case schema.Type.Is("array"):
		items := make([]any, max(1, schema.MinItems))
		for index := range items {
			items[index] = s.buildValue(fmt.Sprint(path, ".", index), schema.Items.Value)
		}
		return items
	case schema.Type.Is("boolean"):
		return true
	case schema.Format == "date-time":
		return s.server.Clock.Now().Add(time.Hour).Format(time.RFC3339)
	case schema.Type.Is("string"):
		return s.generateText()
	default:
		return int64(*schema.Min)
	}
}

func (s *scenario) buildObject(path string, schema *openapi3.Schema) servertest.Body {
	object := servertest.Body{}
	for _, name := range listSortedKeys(schema.Properties) {
		if propertyPath := path + "." + name; slices.Contains(schema.Required, name) || s.needsOptionalInput(propertyPath) {
			object[name] = s.buildValue(propertyPath, schema.Properties[name].Value)
		}
	}
	return object
}

// getFixtureValue creates each value once, so that the requests of a scenario refer to the same rows.
func (s *scenario) getFixtureValue(name string) any {
	if s.fixtureValues[name] == nil {
		s.fixtureValues[name] = s.createFixtureValue(name)
	}
	return s.fixtureValues[name]
}

// runOperation sends a valid request of another operation as the client, and returns the response's fields.
func (s *scenario) runOperation(operationID string, client *servertest.Client) servertest.Body {
	step := *s
	step.operation, step.caller, step.replacedPath = s.operations[operationID], client, ""
	response := step.sendRequest()
	if response.RequireSuccess(); response.Body.Len() == 0 {
		return nil
	}
	return servertest.Decode[servertest.Body](response)
}
