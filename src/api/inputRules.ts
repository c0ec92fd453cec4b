// Generated from server/openapi/ by `npm run generate`. Do not edit.
export const inputRules = {
  "AnnouncementDismissalInput": {
    "gameIds": {
      "maxItems": 100,
      "items": {
        "minLength": 1,
        "maxLength": 200
      }
    }
  },
  "AssistantQuestionInput": {
    "text": {
      "minLength": 1,
      "maxLength": 500
    }
  },
  "EmailInput": {
    "email": {
      "minLength": 1,
      "maxLength": 254,
      "pattern": "^[^@\\s]+@[^@\\s]+\\.[^@\\s]+$"
    }
  },
  "EmailCodeInput": {
    "email": {
      "minLength": 1,
      "maxLength": 254,
      "pattern": "^[^@\\s]+@[^@\\s]+\\.[^@\\s]+$"
    },
    "code": {
      "minLength": 6,
      "maxLength": 6,
      "pattern": "^[0-9]+$"
    }
  },
  "AppleCredentialInput": {
    "identityToken": {
      "minLength": 1,
      "maxLength": 8000
    },
    "authorizationCode": {
      "minLength": 1,
      "maxLength": 1000
    },
    "nonce": {
      "minLength": 1,
      "maxLength": 200
    }
  },
  "RefreshTokenInput": {
    "refreshToken": {
      "minLength": 1,
      "maxLength": 200
    }
  },
  "StoreTransactionInput": {
    "signedTransaction": {
      "minLength": 1,
      "maxLength": 20000
    }
  },
  "ThreadInput": {
    "title": {
      "minLength": 5,
      "maxLength": 120
    },
    "body": {
      "maxLength": 5000
    },
    "mediaIds": {
      "maxItems": 4,
      "items": {}
    }
  },
  "ReplyInput": {
    "body": {
      "minLength": 1,
      "maxLength": 5000
    },
    "quotedReplyId": {}
  },
  "ReplyEditInput": {
    "body": {
      "minLength": 1,
      "maxLength": 5000
    }
  },
  "BankQuestionInput": {
    "category": {
      "minLength": 1,
      "maxLength": 24
    },
    "text": {
      "minLength": 1,
      "maxLength": 160
    },
    "optionA": {
      "minLength": 1,
      "maxLength": 60
    },
    "optionB": {
      "minLength": 1,
      "maxLength": 60
    },
    "optionC": {
      "minLength": 1,
      "maxLength": 60
    },
    "optionD": {
      "minLength": 1,
      "maxLength": 60
    },
    "correctOptionIndex": {
      "minimum": 0,
      "maximum": 3
    },
    "explanation": {
      "minLength": 1,
      "maxLength": 200
    }
  },
  "BankWordInput": {
    "text": {
      "minLength": 5,
      "maxLength": 5,
      "pattern": "^[A-Za-z]{5}$"
    },
    "definition": {
      "minLength": 1,
      "maxLength": 200
    }
  },
  "BankPollInput": {
    "text": {
      "minLength": 1,
      "maxLength": 160
    },
    "optionA": {
      "minLength": 1,
      "maxLength": 60
    },
    "optionB": {
      "minLength": 1,
      "maxLength": 60
    },
    "optionC": {
      "maxLength": 60
    },
    "optionD": {
      "maxLength": 60
    }
  },
  "BankItemInput": {
    "question": {},
    "word": {},
    "poll": {},
    "scheduledOn": {}
  },
  "BankItemRetirementInput": {
    "isRetired": {}
  },
  "TriviaVoidInput": {
    "questionIndex": {
      "minimum": 0,
      "maximum": 4
    }
  },
  "ActivityTokenInput": {
    "token": {
      "minLength": 2,
      "maxLength": 512,
      "pattern": "^[0-9a-f]+$"
    }
  },
  "GameStateInput": {
    "status": {},
    "homeScore": {
      "minimum": 0,
      "maximum": 999
    },
    "awayScore": {
      "minimum": 0,
      "maximum": 999
    },
    "clock": {
      "maxLength": 12
    },
    "period": {
      "maxLength": 12
    },
    "down": {
      "minimum": 1,
      "maximum": 4
    },
    "distance": {
      "minimum": 0,
      "maximum": 99
    },
    "possession": {}
  },
  "FanPhotoInput": {
    "mediaId": {},
    "caption": {
      "maxLength": 140
    }
  },
  "ReportInput": {
    "targetId": {},
    "reason": {
      "minLength": 1,
      "maxLength": 300
    }
  },
  "MuteInput": {
    "durationHours": {
      "minimum": 1,
      "maximum": 8760
    }
  },
  "BlockedTermInput": {
    "term": {
      "minLength": 1,
      "maxLength": 60
    }
  },
  "NamePlayerGuessInput": {
    "playerId": {
      "minLength": 1,
      "maxLength": 64
    }
  },
  "InsiderItemInput": {
    "kind": {},
    "title": {
      "minLength": 5,
      "maxLength": 120
    },
    "body": {
      "minLength": 1,
      "maxLength": 20000
    },
    "sportId": {
      "minLength": 1,
      "maxLength": 40
    },
    "tag": {
      "minLength": 1,
      "maxLength": 30
    },
    "premium": {},
    "coverScene": {},
    "coverMediaId": {},
    "mediaUrl": {
      "minLength": 1,
      "maxLength": 2000,
      "pattern": "^(https:/)?/[^\\s/]\\S*$"
    },
    "durationSec": {
      "minimum": 1,
      "maximum": 86400
    }
  },
  "DeviceInput": {
    "deviceToken": {
      "minLength": 2,
      "maxLength": 512,
      "pattern": "^[0-9a-f]+$"
    },
    "pushToStartToken": {
      "minLength": 2,
      "maxLength": 512,
      "pattern": "^[0-9a-f]+$"
    }
  },
  "NotificationTopicInput": {
    "isEnabled": {}
  },
  "PickemPickInput": {
    "teamId": {
      "minLength": 1,
      "maxLength": 200
    }
  },
  "PollVoteInput": {
    "optionIndex": {
      "minimum": 0,
      "maximum": 3
    }
  },
  "PredictionInput": {
    "sportId": {
      "minLength": 1,
      "maxLength": 40
    },
    "question": {
      "minLength": 5,
      "maxLength": 120
    },
    "options": {
      "minItems": 2,
      "maxItems": 6,
      "items": {}
    },
    "locksAt": {
      "maxLength": 40
    }
  },
  "PredictionLabelInput": {
    "label": {
      "minLength": 1,
      "maxLength": 60
    }
  },
  "PredictionOptionInput": {
    "optionIndex": {
      "minimum": 0,
      "maximum": 5
    },
    "revision": {
      "minimum": 1,
      "maximum": 1000000
    }
  },
  "ProfileInput": {
    "handle": {
      "minLength": 3,
      "maxLength": 20,
      "pattern": "^[A-Za-z0-9_]+$"
    },
    "flairId": {},
    "frameId": {},
    "themeId": {},
    "iconId": {},
    "favoriteSportIds": {
      "maxItems": 30,
      "items": {
        "minLength": 1,
        "maxLength": 40
      }
    }
  },
  "ProspectInput": {
    "sportId": {
      "minLength": 1,
      "maxLength": 40
    },
    "name": {
      "minLength": 1,
      "maxLength": 80
    },
    "position": {
      "minLength": 1,
      "maxLength": 30
    },
    "stars": {
      "minimum": 0,
      "maximum": 5
    },
    "status": {},
    "classYear": {
      "minimum": 2000,
      "maximum": 2100
    },
    "isTransfer": {},
    "school": {
      "maxLength": 80
    },
    "hometown": {
      "maxLength": 80
    },
    "notes": {
      "maxLength": 2000
    }
  },
  "RewardInput": {
    "name": {
      "minLength": 1,
      "maxLength": 60
    },
    "description": {
      "maxLength": 500
    },
    "instructions": {
      "minLength": 1,
      "maxLength": 500
    },
    "costCoins": {
      "minimum": 1,
      "maximum": 1000000
    },
    "stock": {
      "minimum": 0,
      "maximum": 1000000
    },
    "artId": {},
    "perFanLimit": {
      "minimum": 1,
      "maximum": 100
    }
  },
  "RewardUpdateInput": {
    "name": {
      "minLength": 1,
      "maxLength": 60
    },
    "description": {
      "maxLength": 500
    },
    "instructions": {
      "minLength": 1,
      "maxLength": 500
    },
    "costCoins": {
      "minimum": 1,
      "maximum": 1000000
    },
    "stockUpdate": {},
    "artId": {},
    "perFanLimit": {
      "minimum": 1,
      "maximum": 100
    }
  },
  "RewardStockInput": {
    "expectedStock": {
      "minimum": 0,
      "maximum": 2147483647
    },
    "stock": {
      "minimum": 0,
      "maximum": 1000000
    }
  },
  "RedemptionInput": {
    "expectedCostCoins": {
      "minimum": 1,
      "maximum": 1000000
    }
  },
  "RedemptionApprovalInput": {
    "note": {
      "maxLength": 300
    }
  },
  "RedemptionRejectionInput": {
    "reason": {
      "minLength": 1,
      "maxLength": 300
    }
  },
  "ShowdownChallengeInput": {
    "handle": {
      "minLength": 3,
      "maxLength": 20,
      "pattern": "^[A-Za-z0-9_]+$"
    }
  },
  "ShowdownTimerInput": {
    "questionIndex": {
      "minimum": 0,
      "maximum": 4
    }
  },
  "ShowdownAnswerInput": {
    "questionIndex": {
      "minimum": 0,
      "maximum": 4
    },
    "optionIndex": {
      "minimum": 0,
      "maximum": 3
    }
  },
  "ShowInput": {
    "title": {
      "minLength": 5,
      "maxLength": 120
    },
    "description": {
      "maxLength": 300
    },
    "startAt": {
      "maxLength": 40
    },
    "streamUrl": {
      "minLength": 1,
      "maxLength": 2000,
      "pattern": "^(https://|/)[^\\s/]\\S*$"
    }
  },
  "ShowReplayInput": {
    "replayUrl": {
      "minLength": 1,
      "maxLength": 2000,
      "pattern": "^(https://|/)[^\\s/]\\S*$"
    }
  },
  "ChatMessageInput": {
    "text": {
      "minLength": 1,
      "maxLength": 300
    },
    "idempotencyKey": {
      "maxLength": 100,
      "pattern": "^[A-Za-z0-9_-]+$"
    }
  },
  "TicketListingInput": {
    "gameId": {
      "minLength": 1,
      "maxLength": 120
    },
    "section": {
      "minLength": 1,
      "maxLength": 20
    },
    "quantity": {
      "minimum": 1,
      "maximum": 8
    },
    "faceValueNote": {
      "minLength": 1,
      "maxLength": 80
    },
    "details": {
      "maxLength": 500
    }
  },
  "TicketApprovalInput": {
    "revision": {
      "minimum": 1,
      "maximum": 1000000
    }
  },
  "TicketRejectionInput": {
    "revision": {
      "minimum": 1,
      "maximum": 1000000
    },
    "reason": {
      "minLength": 1,
      "maxLength": 200
    }
  },
  "TriviaAnswerInput": {
    "questionIndex": {
      "minimum": 0,
      "maximum": 4
    },
    "optionIndex": {
      "minimum": 0,
      "maximum": 3
    }
  },
  "WordGuessInput": {
    "guess": {
      "minLength": 5,
      "maxLength": 5,
      "pattern": "^[A-Za-z]+$"
    }
  }
} as const;
