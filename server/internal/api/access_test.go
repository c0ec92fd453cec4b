package api_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"redcrest/server/dev/testuser"
	"redcrest/server/internal/apitypes"
)

type role string

const (
	anonymous role = "anonymous"
	fan       role = "fan"
	premium   role = "premium"
	insider   role = "insider"
	moderator role = "moderator"
)

var userOptionsByRole = map[role]testuser.Options{
	fan:       {Coins: 100},
	premium:   {Coins: 100, IsPremium: true},
	insider:   {Coins: 100, Role: apitypes.RoleInsider},
	moderator: {Coins: 100, Role: apitypes.RoleModerator},
}

// accessTable holds, by operation ID, the roles that may call the operation.
type accessTable map[string][]role

// checkAccess sends a valid request of each operation as each role. An allowed one succeeds or meets a conflict
// of state. Any other is refused with 401 when anonymous, and else with one of refusalStatuses.
func checkAccess(t *testing.T, table accessTable, refusalStatuses []int, prepareScenario func(*scenario)) {
	for _, callerRole := range everyone {
		t.Run(string(callerRole), func(t *testing.T) {
			t.Parallel()
			f := newFixture(t)
			for _, operationID := range listSortedKeys(table) {
				current, exists := f.operations[operationID]
				if !exists {
					t.Errorf("%s is not in openapi.yaml", operationID)
					continue
				}
				s := f.newScenario(current, callerRole)
				prepareScenario(s)
				expectedStatuses := refusalStatuses
				if slices.Contains(table[operationID], callerRole) {
					expectedStatuses = []int{http.StatusOK, http.StatusCreated, http.StatusNoContent, http.StatusConflict}
				} else if callerRole == anonymous {
					expectedStatuses = []int{http.StatusUnauthorized}
				}
				if response := s.sendRequest(); !slices.Contains(expectedStatuses, response.Code) {
					t.Errorf("%s answered %d, expected one of %v: %.200s", operationID, response.Code, expectedStatuses, response.Body)
				}
			}
		})
	}
}

func TestAccessTableListsEveryOperation(t *testing.T) {
	t.Parallel()
	for operationID := range loadOperations(t) {
		assert.NotEmpty(t, expectedAccess[operationID], "add %s to expectedAccess", operationID)
	}
}

func TestEachRoleHasItsExpectedAccess(t *testing.T) {
	t.Parallel()
	checkAccess(t, expectedAccess, []int{http.StatusForbidden}, func(*scenario) {})
}

func TestPremiumRoomAdmitsOnlyMembersAndStaff(t *testing.T) {
	t.Parallel()
	checkAccess(t, expectedPremiumRoomAccess, []int{http.StatusForbidden, http.StatusNotFound}, func(s *scenario) {
		s.boardID, s.owner = "recruiting", s.server.CreatePremiumFan()
	})
}

func TestAnotherUsersRowsAreProtected(t *testing.T) {
	t.Parallel()
	checkAccess(t, expectedAccessToAnotherUsersRows, []int{http.StatusForbidden, http.StatusNotFound}, func(s *scenario) {
		s.owner, s.host = s.server.CreateUser(userOptionsByRole[fan]), s.otherInsider
	})
}
