# Generated from server/openapi/ by `npm run generate`. Do not edit.
openapi: 3.0.3
info:
  title: Redcrest API
  version: 1.0.0
  description: |
    Strings in request bodies are trimmed before validation, and lengths count Unicode code points.
    The scopes of `bearerAuth` list the roles that may call an operation; none means any signed-in user.

    Operation extensions:
    - `x-before-onboarding`: open to a user who has no handle yet.
    - `x-skip-profile-read`: authentication verifies the token only.
    - `x-streamed-body`: the handler reads and limits the body itself.
security:
  - bearerAuth: []
paths:
  /me:
    delete:
      operationId: deleteOwnAccount
      x-before-onboarding: true
      parameters:
        - name: deletePosts
          in: query
          description: Also deletes the user's posts, which otherwise remain without an author.
          schema:
            type: boolean
      responses:
        "204":
          description: The account is deleted.
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - account
    get:
      operationId: getOwnProfile
      x-before-onboarding: true
      responses:
        "200":
          description: The signed-in user's profile.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Profile"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - profile
    patch:
      operationId: updateOwnProfile
      x-before-onboarding: true
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ProfileInput"
      responses:
        "200":
          description: The updated profile.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Profile"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - profile
  /contact:
    get:
      operationId: getContactDetails
      security: []
      responses:
        "200":
          description: How fans reach the operator.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ContactDetails"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - account
  /arcade:
    get:
      operationId: getArcadeOverview
      responses:
        "200":
          description: The whole Arcade tab.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ArcadeOverview"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - arcade
  /arcade/statistics:
    get:
      operationId: getArcadeStatistics
      responses:
        "200":
          description: The signed-in user's streak history and totals.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ArcadeStatistics"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - arcade
  /arcade/announcements/dismissals:
    post:
      operationId: dismissCoinAnnouncements
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/AnnouncementDismissalInput"
      responses:
        "204":
          description: The announcements will not be returned again.
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - arcade
  /assistant:
    get:
      operationId: getAssistantStatus
      responses:
        "200":
          description: The caller's allowance and suggested questions.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/AssistantStatus"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - assistant
  /assistant/messages:
    get:
      operationId: listAssistantExchanges
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: The caller's questions with their answers, newest first.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/AssistantExchangePage"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - assistant
    post:
      operationId: askAssistant
      description: Answers 429 past the daily limit. Answers 503 when the model fails, which costs no question.
      parameters:
        - $ref: "#/components/parameters/IdempotencyKey"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/AssistantQuestionInput"
      responses:
        "201":
          description: The stored question and its answer.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/AssistantExchange"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - assistant
  /history-notes/{noteId}:
    get:
      operationId: getHistoryNote
      parameters:
        - name: noteId
          in: path
          required: true
          schema:
            type: string
            format: uuid
      responses:
        "200":
          description: A note on the program's history.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/HistoryNote"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - assistant
  /catch-up:
    post:
      operationId: createCatchUp
      description: Counts as activity. Returns headlines when the model is missing, fails or is over the caller's rate limit.
      responses:
        "200":
          description: What happened since the caller's previous visit, at most seven days ago.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CatchUp"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - assistant
  /me/activity:
    post:
      operationId: reportActivity
      description: Reports that the app is in use. A gap of 30 minutes between reports separates two visits.
      responses:
        "204":
          description: The activity is recorded.
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - assistant
  /auth/email/request:
    post:
      operationId: requestEmailCode
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/EmailInput"
      responses:
        "204":
          description: The code was sent.
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - auth
  /auth/email/verify:
    post:
      operationId: verifyEmailCode
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/EmailCodeInput"
      responses:
        "200":
          description: A new session.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Tokens"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - auth
  /auth/apple:
    post:
      operationId: signInWithApple
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/AppleCredentialInput"
      responses:
        "200":
          description: A new session.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Tokens"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - auth
  /auth/refresh:
    post:
      operationId: refreshSession
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/RefreshTokenInput"
      responses:
        "200":
          description: New tokens. The old refresh token stays valid until the new one is used.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Tokens"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - auth
  /auth/sign-out:
    post:
      operationId: signOut
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/RefreshTokenInput"
      responses:
        "204":
          description: The session no longer exists.
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - auth
  /billing/transactions:
    post:
      operationId: submitStoreTransaction
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/StoreTransactionInput"
      responses:
        "200":
          description: The transaction is recorded. An expired or refunded one grants nothing.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Profile"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - billing
  /billing/app-store-notifications:
    post:
      operationId: receiveAppStoreNotification
      description: The endpoint for App Store Server Notifications V2. The payload's signature authenticates it.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/AppStoreNotification"
      responses:
        "204":
          description: The notification is applied or was already superseded.
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - billing
  /me/subscription:
    get:
      operationId: getSubscriptionStatus
      responses:
        "200":
          description: The state of the signed-in user's App Store subscription.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SubscriptionStatus"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - billing
  /me/coin-transactions:
    get:
      operationId: listCoinTransactions
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: The signed-in user's ledger, newest first.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CoinTxnPage"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - coins
  /boards:
    get:
      operationId: listBoards
      responses:
        "200":
          description: Every board, with a preview where the viewer can read it.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/BoardList"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - community
  /boards/{boardId}/threads:
    get:
      operationId: listThreads
      parameters:
        - name: boardId
          in: path
          required: true
          schema:
            type: string
            maxLength: 40
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: The board's threads by latest activity. Each body is an excerpt.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ThreadPage"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - community
    post:
      operationId: createThread
      description: Only on a discussion board. Different text under a used Idempotency-Key is a 409.
      parameters:
        - name: boardId
          in: path
          required: true
          schema:
            type: string
            maxLength: 40
        - $ref: "#/components/parameters/IdempotencyKey"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ThreadInput"
      responses:
        "201":
          description: The thread.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Thread"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - community
  /threads/{threadId}:
    get:
      operationId: getThread
      parameters:
        - name: threadId
          in: path
          required: true
          schema:
            type: string
            format: uuid
      responses:
        "200":
          description: The thread's opening post.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Thread"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - community
    put:
      operationId: updateThread
      description: For the author. Without `mediaIds`, the attachments stay as they are.
      parameters:
        - name: threadId
          in: path
          required: true
          schema:
            type: string
            format: uuid
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ThreadInput"
      responses:
        "200":
          description: The edited thread.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Thread"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - community
    delete:
      operationId: deleteThread
      description: For the author. It also deletes a ticket listing.
      parameters:
        - name: threadId
          in: path
          required: true
          schema:
            type: string
            format: uuid
      responses:
        "204":
          description: The thread and its replies are deleted.
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - community
  /threads/{threadId}/replies:
    get:
      operationId: listReplies
      description: A cursor marks a point between two replies. Without one, a page starts at an end of the thread.
      parameters:
        - name: threadId
          in: path
          required: true
          schema:
            type: string
            format: uuid
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
        - name: backward
          in: query
          description: Returns the replies before the cursor, or the latest replies.
          schema:
            type: boolean
            x-go-type-skip-optional-pointer: true
      responses:
        "200":
          description: Consecutive replies, oldest first.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ReplyPage"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - community
    post:
      operationId: createReply
      description: Different text under a used Idempotency-Key is a 409.
      parameters:
        - name: threadId
          in: path
          required: true
          schema:
            type: string
            format: uuid
        - $ref: "#/components/parameters/IdempotencyKey"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ReplyInput"
      responses:
        "201":
          description: The reply.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Reply"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - community
  /games/{gameId}/thread:
    get:
      operationId: getGameThread
      parameters:
        - name: gameId
          in: path
          required: true
          schema:
            $ref: "#/components/schemas/GameId"
      responses:
        "200":
          description: The latest replies of the game thread.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/GameThread"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - community
  /games/{gameId}/thread/replies:
    post:
      operationId: createGameReply
      description: Creates the game thread when the game has none.
      parameters:
        - name: gameId
          in: path
          required: true
          schema:
            $ref: "#/components/schemas/GameId"
        - $ref: "#/components/parameters/IdempotencyKey"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ReplyInput"
      responses:
        "201":
          description: The reply.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Reply"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - community
  /replies/{replyId}:
    put:
      operationId: updateReply
      description: For the author.
      parameters:
        - name: replyId
          in: path
          required: true
          schema:
            type: string
            format: uuid
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ReplyEditInput"
      responses:
        "200":
          description: The edited reply.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Reply"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - community
    delete:
      operationId: deleteReply
      description: For the author.
      parameters:
        - name: replyId
          in: path
          required: true
          schema:
            type: string
            format: uuid
      responses:
        "204":
          description: The reply is deleted.
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - community
  /posts/{postId}/reactions/{emoji}:
    put:
      operationId: addReaction
      description: A post is a thread or a reply.
      parameters:
        - name: postId
          in: path
          required: true
          schema:
            type: string
            format: uuid
        - name: emoji
          in: path
          required: true
          schema:
            $ref: "#/components/schemas/ReactionEmoji"
      responses:
        "204":
          description: The viewer has reacted with the emoji.
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - community
    delete:
      operationId: deleteReaction
      parameters:
        - name: postId
          in: path
          required: true
          schema:
            type: string
            format: uuid
        - name: emoji
          in: path
          required: true
          schema:
            $ref: "#/components/schemas/ReactionEmoji"
      responses:
        "204":
          description: The viewer has no reaction with the emoji.
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - community
  /arcade-content:
    get:
      operationId: getArcadeContent
      security:
        - bearerAuth:
            - insider
            - moderator
      responses:
        "200":
          description: The supply of each bank, and what today and the next six days draw.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ArcadeContentOverview"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - content
  /arcade-content/banks/{bank}/items:
    get:
      operationId: listBankItems
      security:
        - bearerAuth:
            - insider
            - moderator
      parameters:
        - name: bank
          in: path
          required: true
          schema:
            $ref: "#/components/schemas/BankName"
        - name: filter
          in: query
          required: true
          schema:
            $ref: "#/components/schemas/BankFilter"
        - name: search
          in: query
          schema:
            type: string
            maxLength: 100
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: The matching items, newest first.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/BankItemPage"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - content
    post:
      operationId: createBankItem
      security:
        - bearerAuth:
            - insider
            - moderator
      parameters:
        - name: bank
          in: path
          required: true
          schema:
            $ref: "#/components/schemas/BankName"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/BankItemInput"
      responses:
        "201":
          description: The item.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/BankItem"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - content
  /arcade-content/banks/{bank}/items/{itemId}:
    put:
      operationId: updateBankItem
      description: Games that have already drawn the item keep their copy of it.
      security:
        - bearerAuth:
            - insider
            - moderator
      parameters:
        - name: bank
          in: path
          required: true
          schema:
            $ref: "#/components/schemas/BankName"
        - name: itemId
          in: path
          required: true
          schema:
            type: string
            format: uuid
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/BankItemInput"
      responses:
        "200":
          description: The item.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/BankItem"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - content
  /arcade-content/banks/{bank}/items/{itemId}/retirement:
    put:
      operationId: setBankItemRetirement
      security:
        - bearerAuth:
            - insider
            - moderator
      parameters:
        - name: bank
          in: path
          required: true
          schema:
            $ref: "#/components/schemas/BankName"
        - name: itemId
          in: path
          required: true
          schema:
            type: string
            format: uuid
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/BankItemRetirementInput"
      responses:
        "204":
          description: A retired item loses its scheduled day and is never drawn.
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - content
  /arcade-content/trivia:
    get:
      operationId: listRecentTrivia
      security:
        - bearerAuth:
            - insider
            - moderator
      responses:
        "200":
          description: The trivia games of today and the six days before, newest first.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/RecentTriviaList"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - content
  /arcade-content/trivia/{arcadeGameId}/voids:
    post:
      operationId: voidTriviaQuestion
      security:
        - bearerAuth:
            - insider
            - moderator
      parameters:
        - name: arcadeGameId
          in: path
          required: true
          schema:
            type: string
            maxLength: 200
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/TriviaVoidInput"
      responses:
        "204":
          description: The question is voided and retired. A job pays the fans who got it wrong.
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - content
  /me/follows:
    get:
      operationId: listFollows
      responses:
        "200":
          description: The followed games by start time, including those that ended in the last day.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/GameFollowList"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - follows
  /games/{gameId}/follow:
    put:
      operationId: followGame
      parameters:
        - name: gameId
          in: path
          required: true
          schema:
            $ref: "#/components/schemas/GameId"
        - name: startsOnDevice
          in: query
          description: If the game is live, this device starts its own Live Activity and gets no start push.
          schema:
            type: boolean
      responses:
        "200":
          description: The follow.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/GameFollow"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - follows
    delete:
      operationId: unfollowGame
      parameters:
        - name: gameId
          in: path
          required: true
          schema:
            $ref: "#/components/schemas/GameId"
      responses:
        "200":
          description: The follow, which has ended on every device.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/GameFollow"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - follows
  /games/{gameId}/follow/activity-token:
    put:
      operationId: setActivityToken
      parameters:
        - name: gameId
          in: path
          required: true
          schema:
            $ref: "#/components/schemas/GameId"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ActivityTokenInput"
      responses:
        "204":
          description: Updates go to the token. A 404 tells the device to end the activity.
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - follows
  /game-day:
    get:
      operationId: getGameDay
      parameters:
        - name: sportId
          in: query
          required: true
          schema:
            $ref: "#/components/schemas/SportId"
      responses:
        "200":
          description: One sport's schedule and polls, with an ETag.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/GameDay"
        "304":
          description: If-None-Match has the ETag of the current response.
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - games
  /games:
    get:
      operationId: listGames
      x-skip-profile-read: true
      parameters:
        - name: sportId
          in: query
          schema:
            $ref: "#/components/schemas/SportId"
        - name: status
          in: query
          schema:
            $ref: "#/components/schemas/GameStatus"
        - name: current
          in: query
          description: Keeps the games that are live, are due to start or have just ended.
          schema:
            type: boolean
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: Games by start time, with an ETag. Results (status=final) are newest first.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/GamePage"
        "304":
          description: If-None-Match has the ETag of the current response.
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - games
  /games/{gameId}:
    get:
      operationId: getGame
      x-skip-profile-read: true
      parameters:
        - name: gameId
          in: path
          required: true
          schema:
            $ref: "#/components/schemas/GameId"
      responses:
        "200":
          description: The game, with an ETag.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Game"
        "304":
          description: If-None-Match has the ETag of the current response.
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - games
  /games/{gameId}/preview:
    get:
      operationId: getGamePreview
      parameters:
        - name: gameId
          in: path
          required: true
          schema:
            $ref: "#/components/schemas/GameId"
      responses:
        "200":
          description: The standings of both teams' conferences, and the forecast.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/GamePreview"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - games
  /games/{gameId}/override:
    put:
      operationId: overrideGame
      security:
        - bearerAuth:
            - insider
            - moderator
      parameters:
        - name: gameId
          in: path
          required: true
          schema:
            $ref: "#/components/schemas/GameId"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/GameStateInput"
      responses:
        "200":
          description: The game, which ignores the feed until it is released.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Game"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - games
    delete:
      operationId: releaseGame
      security:
        - bearerAuth:
            - insider
            - moderator
      parameters:
        - name: gameId
          in: path
          required: true
          schema:
            $ref: "#/components/schemas/GameId"
      responses:
        "200":
          description: The game, which the feed's next update replaces.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Game"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - games
  /healthz:
    get:
      operationId: getLiveness
      security: []
      responses:
        "200":
          description: The process is running.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Health"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - health
  /readyz:
    get:
      operationId: getReadiness
      security: []
      responses:
        "200":
          description: PostgreSQL is reachable. The status is `degraded` while Redis is not.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Health"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - health
  /home:
    get:
      operationId: getHomeFeed
      responses:
        "200":
          description: The whole Home tab, with the viewer's favorite sports first.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/HomeFeed"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - home
  /leaderboards/{period}:
    get:
      operationId: getLeaderboard
      parameters:
        - name: period
          in: path
          required: true
          schema:
            $ref: "#/components/schemas/LeaderboardPeriod"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: Fans by coins earned, then by who reached that total first.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/LeaderboardPage"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - leaderboards
  /media:
    post:
      operationId: uploadMedia
      description: |
        Photos: JPEG, PNG, WebP or GIF, up to 15 MB and 50 megapixels. Clips: MP4 or MOV, up to 100 MB and 60 seconds.
        The type is detected from the content. An upload that is not attached to a post within a day is deleted.
      x-streamed-body: true
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              additionalProperties: false
              required:
                - file
              properties:
                file:
                  type: string
                  format: binary
      responses:
        "201":
          description: The stored upload.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Media"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - media
  /media/{mediaId}/{fileName}:
    get:
      operationId: downloadMedia
      description: The target of a Media's `url` and `thumbnailUrl`. The signature replaces the access token.
      security: []
      parameters:
        - name: mediaId
          in: path
          required: true
          schema:
            type: string
            format: uuid
        - name: fileName
          in: path
          required: true
          schema:
            type: string
            maxLength: 20
        - name: expires
          in: query
          required: true
          schema:
            type: integer
            format: int64
            minimum: 0
            maximum: 99999999999
        - name: signature
          in: query
          required: true
          schema:
            type: string
            maxLength: 100
      responses:
        "200":
          description: The file.
          content:
            "*/*":
              schema:
                type: string
                format: binary
        "206":
          description: The requested byte range.
          content:
            "*/*":
              schema:
                type: string
                format: binary
        "304":
          description: The cached file is current.
        "416":
          description: The requested byte range is outside the file.
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - media
  /fan-photos:
    get:
      operationId: listFanPhotos
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: Fan photos, newest first, without those of blocked users.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/FanPhotoPage"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - media
    post:
      operationId: addFanPhoto
      parameters:
        - $ref: "#/components/parameters/IdempotencyKey"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/FanPhotoInput"
      responses:
        "201":
          description: The added photo.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/FanPhoto"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - media
  /fan-photos/{fanPhotoId}:
    delete:
      operationId: deleteFanPhoto
      parameters:
        - name: fanPhotoId
          in: path
          required: true
          schema:
            type: string
            format: uuid
      responses:
        "204":
          description: The signed-in user's photo is deleted.
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - media
  /reports:
    post:
      operationId: createReport
      description: |
        Reports a thread, reply, chat message or fan photo that the user can see. Open reports from three users
        hide a thread. Repeating an open report returns it; repeating a reviewed one is a 409.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ReportInput"
      responses:
        "201":
          description: The report.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Report"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - moderation
  /moderation/counts:
    get:
      operationId: getModerationCounts
      security:
        - bearerAuth:
            - moderator
      responses:
        "200":
          description: What awaits review. The pending listings carry their own count.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ModerationCounts"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - moderation
  /moderation/reports:
    get:
      operationId: listReportedContent
      security:
        - bearerAuth:
            - moderator
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: The content with open reports, longest waiting first, 10 a page by default.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ReportedContentPage"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - moderation
  /moderation/targets/{targetId}/approval:
    post:
      operationId: approveReportedContent
      security:
        - bearerAuth:
            - moderator
      parameters:
        - name: targetId
          in: path
          required: true
          schema:
            type: string
            format: uuid
      responses:
        "204":
          description: The open reports are dismissed and a hidden thread is restored.
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - moderation
  /moderation/targets/{targetId}/removal:
    post:
      operationId: removeContent
      security:
        - bearerAuth:
            - moderator
      parameters:
        - name: targetId
          in: path
          required: true
          schema:
            type: string
            format: uuid
      responses:
        "204":
          description: The content is removed and any open reports are actioned.
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - moderation
  /moderation/mutes:
    get:
      operationId: listMutedUsers
      security:
        - bearerAuth:
            - moderator
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: The running mutes, soonest to end first.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/MutedUserPage"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - moderation
  /moderation/mutes/{userId}:
    get:
      operationId: getMuteStatus
      security:
        - bearerAuth:
            - moderator
      parameters:
        - name: userId
          in: path
          required: true
          schema:
            type: string
            format: uuid
      responses:
        "200":
          description: Whether the user is muted.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/MuteStatus"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - moderation
    put:
      operationId: muteUser
      description: Replaces any running mute. A moderator cannot be muted.
      security:
        - bearerAuth:
            - moderator
      parameters:
        - name: userId
          in: path
          required: true
          schema:
            type: string
            format: uuid
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/MuteInput"
      responses:
        "204":
          description: The user is muted.
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - moderation
    delete:
      operationId: unmuteUser
      security:
        - bearerAuth:
            - moderator
      parameters:
        - name: userId
          in: path
          required: true
          schema:
            type: string
            format: uuid
      responses:
        "204":
          description: The user is not muted.
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - moderation
  /moderation/blocked-terms:
    get:
      operationId: listBlockedTerms
      security:
        - bearerAuth:
            - moderator
      responses:
        "200":
          description: Every blocked term, newest first.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/BlockedTermList"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - moderation
    post:
      operationId: addBlockedTerm
      description: The term is stored in lower case, with its punctuation replaced by spaces.
      security:
        - bearerAuth:
            - moderator
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/BlockedTermInput"
      responses:
        "204":
          description: The term is blocked.
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - moderation
  /moderation/blocked-terms/{term}:
    delete:
      operationId: removeBlockedTerm
      security:
        - bearerAuth:
            - moderator
      parameters:
        - name: term
          in: path
          required: true
          schema:
            type: string
            maxLength: 60
      responses:
        "204":
          description: The term is not blocked.
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - moderation
  /moderation/actions:
    get:
      operationId: listModeratorActions
      security:
        - bearerAuth:
            - moderator
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: The action log, newest first.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ModeratorActionPage"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - moderation
  /arcade/nameplayer:
    get:
      operationId: getNamePlayerGame
      responses:
        "200":
          description: Today's mystery player and the signed-in user's progress.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/NamePlayerGame"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - nameplayer
  /arcade/nameplayer/{arcadeGameId}/guesses:
    post:
      operationId: guessPlayer
      x-skip-profile-read: true
      parameters:
        - name: arcadeGameId
          in: path
          required: true
          schema:
            $ref: "#/components/schemas/ArcadeGameId"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/NamePlayerGuessInput"
      responses:
        "200":
          description: The game after the guess.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/NamePlayerMove"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - nameplayer
  /insider-items:
    get:
      operationId: listInsiderItems
      parameters:
        - name: kind
          in: query
          schema:
            $ref: "#/components/schemas/InsiderItemKind"
        - name: sportId
          in: query
          schema:
            $ref: "#/components/schemas/SportId"
        - name: tag
          in: query
          schema:
            $ref: "#/components/schemas/InsiderTag"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: Published items, newest first.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/InsiderItemPage"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - news
    post:
      operationId: createInsiderItem
      security:
        - bearerAuth:
            - insider
      parameters:
        - $ref: "#/components/parameters/IdempotencyKey"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/InsiderItemInput"
      responses:
        "201":
          description: The item is published, and fans are notified.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/InsiderItem"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - news
  /insider-items/{itemId}:
    get:
      operationId: getInsiderItem
      parameters:
        - name: itemId
          in: path
          required: true
          schema:
            type: string
            format: uuid
      responses:
        "200":
          description: The item. An unpublished one exists only for its author and moderators.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/InsiderItem"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - news
    put:
      operationId: updateInsiderItem
      description: Replaces the content of the caller's own item.
      security:
        - bearerAuth:
            - insider
      parameters:
        - name: itemId
          in: path
          required: true
          schema:
            type: string
            format: uuid
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/InsiderItemInput"
      responses:
        "200":
          description: The edited item.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/InsiderItem"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - news
  /insider-items/{itemId}/publication:
    put:
      operationId: republishInsiderItem
      security:
        - bearerAuth:
            - insider
            - moderator
      parameters:
        - name: itemId
          in: path
          required: true
          schema:
            type: string
            format: uuid
      responses:
        "200":
          description: The item is visible again under its first date.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/InsiderItem"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - news
    delete:
      operationId: unpublishInsiderItem
      security:
        - bearerAuth:
            - insider
            - moderator
      parameters:
        - name: itemId
          in: path
          required: true
          schema:
            type: string
            format: uuid
      responses:
        "200":
          description: The item is hidden from fans.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/InsiderItem"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - news
  /insider-tags:
    get:
      operationId: listInsiderTags
      responses:
        "200":
          description: The tags of recent posts, most used first.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/InsiderTagList"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - news
  /insider-desk:
    get:
      operationId: listInsiderDeskItems
      security:
        - bearerAuth:
            - insider
            - moderator
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: An insider's own items, or everyone's for a moderator, published or not.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/InsiderItemPage"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - news
  /me/device:
    put:
      operationId: registerDevice
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/DeviceInput"
      responses:
        "204":
          description: The device receives the pushes of this session and of no other.
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - notifications
  /me/notification-settings:
    get:
      operationId: getNotificationSettings
      responses:
        "200":
          description: The settings of all of the user's devices.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/NotificationSettings"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - notifications
  /me/notification-settings/{topic}:
    put:
      operationId: setNotificationTopic
      parameters:
        - name: topic
          in: path
          required: true
          schema:
            $ref: "#/components/schemas/NotificationTopic"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/NotificationTopicInput"
      responses:
        "204":
          description: The setting was saved.
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - notifications
  /arcade/pickem:
    get:
      operationId: getPickem
      responses:
        "200":
          description: This week's matchups and the signed-in user's picks. Without a schedule there are no matchups.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PickemWeek"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - pickem
  /arcade/pickem/weeks:
    get:
      operationId: getPickemHistory
      responses:
        "200":
          description: The signed-in user's record this season, by week.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PickemHistory"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - pickem
  /arcade/pickem/weeks/{weekStart}:
    get:
      operationId: getPickemWeek
      parameters:
        - name: weekStart
          in: path
          required: true
          description: A Monday, as 2026-10-12.
          schema:
            type: string
            maxLength: 10
      responses:
        "200":
          description: The matchups of a week that has begun.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PickemWeek"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - pickem
  /arcade/pickem/{arcadeGameId}/pick:
    put:
      operationId: savePick
      x-skip-profile-read: true
      parameters:
        - name: arcadeGameId
          in: path
          required: true
          schema:
            $ref: "#/components/schemas/ArcadeGameId"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/PickemPickInput"
      responses:
        "200":
          description: The stored pick.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PickemMove"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - pickem
  /arcade/poll:
    get:
      operationId: getPoll
      responses:
        "200":
          description: Today's poll and the signed-in user's vote.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PollGame"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - poll
  /arcade/poll/{arcadeGameId}/votes:
    post:
      operationId: castPollVote
      x-skip-profile-read: true
      parameters:
        - name: arcadeGameId
          in: path
          required: true
          schema:
            $ref: "#/components/schemas/ArcadeGameId"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/PollVoteInput"
      responses:
        "200":
          description: The poll with its results.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PollMove"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - poll
  /arcade/predictions:
    get:
      operationId: listPredictions
      responses:
        "200":
          description: The unresolved predictions and those of the past year, with the signed-in user's answers.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PredictionList"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - predictions
  /arcade/predictions/{arcadeGameId}/answer:
    put:
      operationId: answerPrediction
      x-skip-profile-read: true
      parameters:
        - name: arcadeGameId
          in: path
          required: true
          schema:
            $ref: "#/components/schemas/ArcadeGameId"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/PredictionOptionInput"
      responses:
        "200":
          description: The stored answer.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PredictionMove"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - predictions
  /managed-predictions:
    get:
      operationId: listManagedPredictions
      security:
        - bearerAuth:
            - insider
            - moderator
      responses:
        "200":
          description: The predictions that fans see, with their numbers of answers.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ManagedPredictionList"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - predictions
    post:
      operationId: createPrediction
      security:
        - bearerAuth:
            - insider
            - moderator
      parameters:
        - $ref: "#/components/parameters/IdempotencyKey"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/PredictionInput"
      responses:
        "201":
          description: The prediction, which is open at once.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Prediction"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - predictions
  /managed-predictions/{arcadeGameId}:
    put:
      operationId: updatePrediction
      security:
        - bearerAuth:
            - insider
            - moderator
      parameters:
        - name: arcadeGameId
          in: path
          required: true
          schema:
            $ref: "#/components/schemas/ArcadeGameId"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/PredictionInput"
      responses:
        "204":
          description: The unanswered and unresolved prediction was replaced.
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - predictions
    delete:
      operationId: deletePrediction
      security:
        - bearerAuth:
            - insider
            - moderator
      parameters:
        - name: arcadeGameId
          in: path
          required: true
          schema:
            $ref: "#/components/schemas/ArcadeGameId"
      responses:
        "204":
          description: The unanswered and unresolved prediction was deleted.
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - predictions
  /managed-predictions/{arcadeGameId}/resolution:
    put:
      operationId: resolvePrediction
      security:
        - bearerAuth:
            - insider
            - moderator
      parameters:
        - name: arcadeGameId
          in: path
          required: true
          schema:
            $ref: "#/components/schemas/ArcadeGameId"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/PredictionOptionInput"
      responses:
        "204":
          description: The prediction is locked with this result. A job pays or corrects the awards.
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - predictions
  /handles/{handle}:
    get:
      operationId: getHandleAvailability
      x-before-onboarding: true
      parameters:
        - name: handle
          in: path
          required: true
          schema:
            $ref: "#/components/schemas/Handle"
      responses:
        "200":
          description: Whether the signed-in user can take the handle.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/HandleAvailability"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - profile
  /users/{userId}:
    get:
      operationId: getPublicProfile
      parameters:
        - name: userId
          in: path
          required: true
          schema:
            type: string
            format: uuid
      responses:
        "200":
          description: What other fans see on the user's page.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PublicProfile"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - profile
  /me/blocked-users:
    get:
      operationId: listBlockedUsers
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: Blocked users, most recently blocked first.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/UserSummaryPage"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - profile
  /me/blocked-users/{userId}:
    put:
      operationId: blockUser
      parameters:
        - name: userId
          in: path
          required: true
          schema:
            type: string
            format: uuid
      responses:
        "204":
          description: The user is blocked.
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - profile
    delete:
      operationId: unblockUser
      parameters:
        - name: userId
          in: path
          required: true
          schema:
            type: string
            format: uuid
      responses:
        "204":
          description: The user is not blocked.
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - profile
  /prospects:
    get:
      operationId: listProspects
      parameters:
        - name: sportId
          in: query
          schema:
            $ref: "#/components/schemas/SportId"
        - name: status
          in: query
          schema:
            $ref: "#/components/schemas/ProspectStatus"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: The recruiting board, by stars and then most recently added.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ProspectPage"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - recruiting
    post:
      operationId: createProspect
      security:
        - bearerAuth:
            - insider
            - moderator
      parameters:
        - $ref: "#/components/parameters/IdempotencyKey"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ProspectInput"
      responses:
        "201":
          description: The new prospect.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Prospect"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - recruiting
  /prospects/{prospectId}:
    get:
      operationId: getProspect
      parameters:
        - name: prospectId
          in: path
          required: true
          schema:
            type: string
            format: uuid
      responses:
        "200":
          description: The prospect.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Prospect"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - recruiting
    put:
      operationId: updateProspect
      security:
        - bearerAuth:
            - insider
            - moderator
      parameters:
        - name: prospectId
          in: path
          required: true
          schema:
            type: string
            format: uuid
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ProspectInput"
      responses:
        "200":
          description: The updated prospect.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Prospect"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - recruiting
    delete:
      operationId: deleteProspect
      security:
        - bearerAuth:
            - insider
            - moderator
      parameters:
        - name: prospectId
          in: path
          required: true
          schema:
            type: string
            format: uuid
      responses:
        "204":
          description: The prospect is not on the board.
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - recruiting
  /rewards:
    get:
      operationId: listRewards
      responses:
        "200":
          description: The catalog, cheapest first.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/RewardList"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - rewards
    post:
      operationId: createReward
      security:
        - bearerAuth:
            - moderator
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/RewardInput"
      responses:
        "201":
          description: The new reward.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Reward"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - rewards
  /rewards/{rewardId}:
    put:
      operationId: updateReward
      security:
        - bearerAuth:
            - moderator
      parameters:
        - name: rewardId
          in: path
          required: true
          schema:
            type: string
            format: uuid
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/RewardUpdateInput"
      responses:
        "200":
          description: The updated reward.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Reward"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - rewards
  /rewards/{rewardId}/retirement:
    put:
      operationId: retireReward
      security:
        - bearerAuth:
            - moderator
      parameters:
        - name: rewardId
          in: path
          required: true
          schema:
            type: string
            format: uuid
      responses:
        "200":
          description: The reward is out of the catalog. Its open redemptions continue.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Reward"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - rewards
    delete:
      operationId: restoreReward
      security:
        - bearerAuth:
            - moderator
      parameters:
        - name: rewardId
          in: path
          required: true
          schema:
            type: string
            format: uuid
      responses:
        "200":
          description: The reward is in the catalog.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Reward"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - rewards
  /rewards/{rewardId}/redemptions:
    post:
      operationId: redeemReward
      parameters:
        - name: rewardId
          in: path
          required: true
          schema:
            type: string
            format: uuid
        - $ref: "#/components/parameters/IdempotencyKey"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/RedemptionInput"
      responses:
        "201":
          description: The request, with its coins debited and one taken from stock.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Redemption"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - rewards
  /me/redemptions:
    get:
      operationId: listOwnRedemptions
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: The signed-in user's redemptions, newest first.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/RedemptionPage"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - rewards
  /redemptions/{redemptionId}:
    get:
      operationId: getOwnRedemption
      parameters:
        - name: redemptionId
          in: path
          required: true
          schema:
            type: string
            format: uuid
      responses:
        "200":
          description: One of the signed-in user's redemptions.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Redemption"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - rewards
  /redemptions/{redemptionId}/cancel:
    post:
      operationId: cancelRedemption
      parameters:
        - name: redemptionId
          in: path
          required: true
          schema:
            type: string
            format: uuid
      responses:
        "200":
          description: The canceled request, with its coins and stock returned.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Redemption"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - rewards
  /redemptions/{redemptionId}/approve:
    post:
      operationId: approveRedemption
      security:
        - bearerAuth:
            - moderator
      parameters:
        - name: redemptionId
          in: path
          required: true
          schema:
            type: string
            format: uuid
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/RedemptionApprovalInput"
      responses:
        "200":
          description: The approved redemption, with its claim code.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Redemption"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - rewards
  /redemptions/{redemptionId}/reject:
    post:
      operationId: rejectRedemption
      security:
        - bearerAuth:
            - moderator
      parameters:
        - name: redemptionId
          in: path
          required: true
          schema:
            type: string
            format: uuid
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/RedemptionRejectionInput"
      responses:
        "200":
          description: The rejected redemption, with its coins and stock returned.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Redemption"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - rewards
  /redemptions/{redemptionId}/fulfill:
    post:
      operationId: fulfillRedemption
      security:
        - bearerAuth:
            - moderator
      parameters:
        - name: redemptionId
          in: path
          required: true
          schema:
            type: string
            format: uuid
      responses:
        "200":
          description: The fulfilled redemption.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Redemption"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - rewards
  /moderation/rewards:
    get:
      operationId: listManagedRewards
      security:
        - bearerAuth:
            - moderator
      responses:
        "200":
          description: Every reward, retired ones included, cheapest first.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/RewardList"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - rewards
  /moderation/redemptions:
    get:
      operationId: listRedemptionQueue
      security:
        - bearerAuth:
            - moderator
      parameters:
        - name: state
          in: query
          schema:
            $ref: "#/components/schemas/RedemptionState"
        - name: claimCode
          in: query
          description: A claim code or its prefix. Letter case, spaces and punctuation are ignored.
          schema:
            type: string
            maxLength: 100
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: The matching redemptions, oldest first.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/RedemptionQueuePage"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - rewards
  /arcade/showdown:
    get:
      operationId: getShowdownLobby
      responses:
        "200":
          description: Today's match, incoming challenges and the latest results.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ShowdownLobby"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - showdown
  /arcade/showdown/opponents:
    get:
      operationId: searchShowdownOpponents
      parameters:
        - name: prefix
          in: query
          schema:
            type: string
            maxLength: 20
            pattern: ^[A-Za-z0-9_]+$
      responses:
        "200":
          description: Up to 20 fans whose handle starts with `prefix`, or past opponents without it.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ShowdownOpponentList"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - showdown
  /arcade/showdown/matches:
    get:
      operationId: listShowdownResults
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: The signed-in user's decided matches, newest first.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ShowdownSummaryPage"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - showdown
  /arcade/showdown/matches/{arcadeGameId}:
    get:
      operationId: getShowdownMatch
      parameters:
        - name: arcadeGameId
          in: path
          required: true
          schema:
            $ref: "#/components/schemas/ArcadeGameId"
      responses:
        "200":
          description: The signed-in user's match in that day's game.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ShowdownMatch"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - showdown
  /arcade/showdown/matches/{arcadeGameId}/quick-match:
    post:
      operationId: joinShowdownQuickMatch
      parameters:
        - name: arcadeGameId
          in: path
          required: true
          schema:
            $ref: "#/components/schemas/ArcadeGameId"
      responses:
        "200":
          description: The match. The user's own pending challenge is withdrawn.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ShowdownMatch"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - showdown
  /arcade/showdown/matches/{arcadeGameId}/challenges:
    post:
      operationId: sendShowdownChallenge
      parameters:
        - name: arcadeGameId
          in: path
          required: true
          schema:
            $ref: "#/components/schemas/ArcadeGameId"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ShowdownChallengeInput"
      responses:
        "200":
          description: The match, which the challenger can play at once.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ShowdownMatch"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - showdown
  /arcade/showdown/matches/{arcadeGameId}/challenges/{userId}/accept:
    post:
      operationId: acceptShowdownChallenge
      parameters:
        - name: arcadeGameId
          in: path
          required: true
          schema:
            $ref: "#/components/schemas/ArcadeGameId"
        - name: userId
          in: path
          required: true
          schema:
            type: string
            format: uuid
      responses:
        "200":
          description: The match against the challenger.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ShowdownMatch"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - showdown
  /arcade/showdown/matches/{arcadeGameId}/challenges/{userId}/decline:
    post:
      operationId: declineShowdownChallenge
      parameters:
        - name: arcadeGameId
          in: path
          required: true
          schema:
            $ref: "#/components/schemas/ArcadeGameId"
        - name: userId
          in: path
          required: true
          schema:
            type: string
            format: uuid
      responses:
        "204":
          description: The challenger has moved to quick match.
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - showdown
  /arcade/showdown/matches/{arcadeGameId}/timers:
    post:
      operationId: startShowdownQuestion
      x-skip-profile-read: true
      parameters:
        - name: arcadeGameId
          in: path
          required: true
          schema:
            $ref: "#/components/schemas/ArcadeGameId"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ShowdownTimerInput"
      responses:
        "200":
          description: The match with the started question. A repeat does not restart the timer.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ShowdownMove"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - showdown
  /arcade/showdown/matches/{arcadeGameId}/answers:
    post:
      operationId: answerShowdownQuestion
      x-skip-profile-read: true
      parameters:
        - name: arcadeGameId
          in: path
          required: true
          schema:
            $ref: "#/components/schemas/ArcadeGameId"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ShowdownAnswerInput"
      responses:
        "200":
          description: The match after the answer. A late answer is stored as a timeout.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ShowdownMove"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - showdown
  /shows:
    get:
      operationId: listShows
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: The live and upcoming shows, and a page of replays, newest first.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ShowListing"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - shows
    post:
      operationId: scheduleShow
      security:
        - bearerAuth:
            - insider
      parameters:
        - $ref: "#/components/parameters/IdempotencyKey"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ShowInput"
      responses:
        "201":
          description: The scheduled show, hosted by the signed-in user.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Show"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - shows
  /managed-shows:
    get:
      operationId: listManagedShows
      security:
        - bearerAuth:
            - insider
            - moderator
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: An insider's own shows, or every show for a moderator, with overdue ones and those without a replay.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ShowListing"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - shows
  /shows/{showId}:
    get:
      operationId: getShow
      parameters:
        - name: showId
          in: path
          required: true
          schema:
            type: string
            format: uuid
      responses:
        "200":
          description: The show.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Show"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - shows
    put:
      operationId: updateShow
      security:
        - bearerAuth:
            - insider
            - moderator
      parameters:
        - name: showId
          in: path
          required: true
          schema:
            type: string
            format: uuid
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ShowInput"
      responses:
        "204":
          description: The show is updated.
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - shows
    delete:
      operationId: cancelShow
      security:
        - bearerAuth:
            - insider
            - moderator
      parameters:
        - name: showId
          in: path
          required: true
          schema:
            type: string
            format: uuid
      responses:
        "204":
          description: The scheduled show is deleted.
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - shows
  /shows/{showId}/start:
    post:
      operationId: startShow
      security:
        - bearerAuth:
            - insider
            - moderator
      parameters:
        - name: showId
          in: path
          required: true
          schema:
            type: string
            format: uuid
      responses:
        "204":
          description: The show is live.
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - shows
  /shows/{showId}/end:
    post:
      operationId: endShow
      security:
        - bearerAuth:
            - insider
            - moderator
      parameters:
        - name: showId
          in: path
          required: true
          schema:
            type: string
            format: uuid
      responses:
        "204":
          description: The show has ended.
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - shows
  /shows/{showId}/replay:
    put:
      operationId: setShowReplay
      security:
        - bearerAuth:
            - insider
            - moderator
      parameters:
        - name: showId
          in: path
          required: true
          schema:
            type: string
            format: uuid
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ShowReplayInput"
      responses:
        "204":
          description: The ended show has this replay.
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - shows
  /shows/{showId}/messages:
    get:
      operationId: listChatMessages
      description: The `sequence` of any message is also a `cursor`, which selects the messages before it.
      parameters:
        - name: showId
          in: path
          required: true
          schema:
            type: string
            format: uuid
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: The messages, newest first, without removed ones and those of blocked users.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ChatMessagePage"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - shows
  /chat-messages/{messageId}:
    delete:
      operationId: removeChatMessage
      security:
        - bearerAuth:
            - insider
            - moderator
      parameters:
        - name: messageId
          in: path
          required: true
          schema:
            type: string
            format: uuid
      responses:
        "204":
          description: The show's host or a moderator has removed the message.
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - shows
  /sports:
    get:
      operationId: listSports
      x-before-onboarding: true
      responses:
        "200":
          description: Every sport, in display order.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SportList"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - sports
  /sports/{sportId}/roster:
    get:
      operationId: getRoster
      parameters:
        - name: sportId
          in: path
          required: true
          schema:
            $ref: "#/components/schemas/SportId"
      responses:
        "200":
          description: The sport's whole roster and its depth chart.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Roster"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - teams
  /players/{playerId}:
    get:
      operationId: getPlayer
      parameters:
        - name: playerId
          in: path
          required: true
          schema:
            type: string
            maxLength: 64
            pattern: ^[A-Za-z0-9_-]+$
      responses:
        "200":
          description: A current or former player, with statistics.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PlayerDetail"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - teams
  /ticket-listings:
    get:
      operationId: listTicketListings
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
        - name: gameId
          in: query
          schema:
            $ref: "#/components/schemas/GameId"
      responses:
        "200":
          description: The approved listings of games that have not started, by latest activity, 20 a page by default.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ThreadPage"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - tickets
    post:
      operationId: createTicketListing
      parameters:
        - $ref: "#/components/parameters/IdempotencyKey"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/TicketListingInput"
      responses:
        "201":
          description: The thread of the pending listing.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Thread"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - tickets
  /me/ticket-listings:
    get:
      operationId: listOwnTicketListings
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: The signed-in user's listings in every state, by latest activity.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ThreadPage"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - tickets
  /ticket-games:
    get:
      operationId: listTicketGames
      responses:
        "200":
          description: The university's games that have not started, soonest first.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TicketGameList"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - tickets
  /ticket-listings/{threadId}:
    put:
      operationId: updateTicketListing
      description: For the seller. The listing needs approval again.
      parameters:
        - name: threadId
          in: path
          required: true
          schema:
            type: string
            format: uuid
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/TicketListingInput"
      responses:
        "200":
          description: The thread of the pending listing.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Thread"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - tickets
  /ticket-listings/{threadId}/sale:
    post:
      operationId: markTicketListingSold
      description: For the seller of an approved listing.
      parameters:
        - name: threadId
          in: path
          required: true
          schema:
            type: string
            format: uuid
      responses:
        "204":
          description: The listing is sold.
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - tickets
  /pending-ticket-listings:
    get:
      operationId: listPendingTicketListings
      security:
        - bearerAuth:
            - moderator
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: The listings that await review, longest waiting first, with their full text, 10 a page by default.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PendingTicketListingPage"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - tickets
  /ticket-listings/{threadId}/approval:
    post:
      operationId: approveTicketListing
      security:
        - bearerAuth:
            - moderator
      parameters:
        - name: threadId
          in: path
          required: true
          schema:
            type: string
            format: uuid
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/TicketApprovalInput"
      responses:
        "204":
          description: The listing is approved.
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - tickets
  /ticket-listings/{threadId}/rejection:
    post:
      operationId: rejectTicketListing
      security:
        - bearerAuth:
            - moderator
      parameters:
        - name: threadId
          in: path
          required: true
          schema:
            type: string
            format: uuid
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/TicketRejectionInput"
      responses:
        "204":
          description: The listing is rejected.
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - tickets
  /arcade/trivia:
    get:
      operationId: getTrivia
      responses:
        "200":
          description: Today's trivia and the signed-in user's progress.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TriviaGame"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - trivia
  /arcade/trivia/{arcadeGameId}/answers:
    post:
      operationId: answerTriviaQuestion
      x-skip-profile-read: true
      parameters:
        - name: arcadeGameId
          in: path
          required: true
          schema:
            $ref: "#/components/schemas/ArcadeGameId"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/TriviaAnswerInput"
      responses:
        "200":
          description: The game after the answer.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TriviaMove"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - trivia
  /arcade/word:
    get:
      operationId: getWordGame
      responses:
        "200":
          description: Today's word game and the signed-in user's progress.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/WordGame"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - word
  /arcade/word/{arcadeGameId}/guesses:
    post:
      operationId: guessWord
      description: Neither a repeated guess nor one refused with `unknown_word` uses up a try.
      x-skip-profile-read: true
      parameters:
        - name: arcadeGameId
          in: path
          required: true
          schema:
            $ref: "#/components/schemas/ArcadeGameId"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/WordGuessInput"
      responses:
        "200":
          description: The game after the guess.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/WordMove"
        default:
          $ref: "#/components/responses/ProblemResponse"
      tags:
        - word
components:
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
  parameters:
    Cursor:
      name: cursor
      in: query
      description: The `nextCursor` of the previous page.
      schema:
        type: string
        maxLength: 500
    Limit:
      name: limit
      in: query
      description: The page size. When omitted it is 50, unless the response names another default.
      schema:
        type: integer
        minimum: 1
        maximum: 100
    IdempotencyKey:
      name: Idempotency-Key
      in: header
      description: A repeated request with the same key returns the first result.
      schema:
        type: string
        maxLength: 100
        pattern: ^[A-Za-z0-9_-]+$
  responses:
    ProblemResponse:
      description: The request failed.
      content:
        application/problem+json:
          schema:
            $ref: "#/components/schemas/Problem"
  schemas:
    Problem:
      type: object
      description: RFC 9457 problem details.
      required:
        - title
        - status
        - code
        - detail
      properties:
        title:
          type: string
        status:
          type: integer
        code:
          $ref: "#/components/schemas/ProblemCode"
        detail:
          type: string
    ProblemCode:
      type: string
      enum:
        - already_answered
        - already_created
        - already_in_showdown
        - already_posted
        - already_reported
        - apple_credential_invalid
        - assistant_unavailable
        - balance_negative
        - blocked_term
        - challenge_expired
        - clip_too_large
        - clip_too_long
        - code_expired
        - code_incorrect
        - content_duplicate
        - day_already_drawn
        - day_full
        - day_in_past
        - email_invalid
        - follow_limit_reached
        - forbidden
        - game_locked
        - game_not_followable
        - game_unavailable
        - handle_taken
        - insufficient_coins
        - internal_error
        - invalid_request
        - listing_changed
        - listing_game_unavailable
        - listing_sold
        - media_unavailable
        - media_unsupported
        - muted
        - not_found
        - not_reportable
        - onboarding_required
        - opponent_unavailable
        - options_duplicate
        - out_of_stock
        - own_prediction
        - own_redemption
        - payload_too_large
        - photo_too_large
        - prediction_changed
        - prediction_not_editable
        - premium_required
        - question_limit_reached
        - question_out_of_order
        - question_pending
        - rate_limited
        - redemption_limit_reached
        - redemption_state_changed
        - reports_closed
        - reward_price_changed
        - reward_retired
        - reward_stock_changed
        - service_unavailable
        - show_ended
        - show_not_ended
        - show_not_started
        - show_started
        - show_time_invalid
        - subscription_in_use
        - transaction_invalid
        - unauthenticated
        - unknown_word
        - unpublished_by_moderator
        - void_window_closed
    ContactDetails:
      type: object
      properties:
        email:
          type: string
          description: Absent when the server has no contact address.
    ArcadeGameId:
      type: string
      minLength: 1
      maxLength: 200
    ArcadeGameKind:
      type: string
      enum:
        - trivia
        - word
        - nameplayer
        - poll
        - pickem
        - showdown
        - prediction
    ArcadeTile:
      type: object
      required:
        - id
        - kind
        - state
        - detail
        - coinsEarned
      properties:
        id:
          type: string
          description: The ID of a daily game, and otherwise the kind.
        kind:
          $ref: "#/components/schemas/ArcadeGameKind"
        state:
          type: string
          enum:
            - playable
            - done
            - unavailable
          description: "`playable` means that the user has a move to make."
        detail:
          type: string
          description: One line of progress, such as "2 of 6 picked".
        coinsEarned:
          type: integer
    PlayReceipt:
      type: object
      description: What one move changed. A repeated move changes nothing.
      required:
        - coinsAwarded
        - streakBonusCoins
        - streakExtended
        - streakDays
        - balance
      properties:
        coinsAwarded:
          type: integer
        streakBonusCoins:
          type: integer
        streakExtended:
          type: boolean
          description: True for the first play of the day.
        streakDays:
          type: integer
        balance:
          type: integer
    Streak:
      type: object
      required:
        - days
        - longestDays
        - playedToday
        - bonusCoins
        - bonusEarnedToday
        - nextBonusDay
        - cycle
      properties:
        days:
          type: integer
        longestDays:
          type: integer
        playedToday:
          type: boolean
        bonusCoins:
          type: integer
        bonusEarnedToday:
          type: boolean
        nextBonusDay:
          type: integer
          description: The streak length that pays the next bonus.
        cycle:
          type: array
          description: The seven days of the current bonus cycle, which include today.
          items:
            $ref: "#/components/schemas/StreakDay"
    StreakDay:
      type: object
      required:
        - date
        - played
        - isToday
      properties:
        date:
          type: string
          format: date
        played:
          type: boolean
        isToday:
          type: boolean
    CoinAnnouncement:
      type: object
      description: Coins from a settlement that the user has not been told about.
      required:
        - gameId
        - kind
        - title
        - amount
      properties:
        gameId:
          type: string
        kind:
          $ref: "#/components/schemas/ArcadeGameKind"
        title:
          type: string
        amount:
          type: integer
    AnnouncementDismissalInput:
      type: object
      additionalProperties: false
      required:
        - gameIds
      properties:
        gameIds:
          type: array
          maxItems: 100
          items:
            $ref: "#/components/schemas/ArcadeGameId"
          x-go-name: GameIDs
    ArcadeOverview:
      type: object
      required:
        - coins
        - streak
        - games
        - resetsAt
        - rewardsInReachCount
        - announcements
      properties:
        coins:
          type: integer
        streak:
          $ref: "#/components/schemas/Streak"
        games:
          type: array
          items:
            $ref: "#/components/schemas/ArcadeTile"
        resetsAt:
          type: string
          format: date-time
        weeklyRank:
          type: integer
        rewardsInReachCount:
          type: integer
        announcements:
          type: array
          items:
            $ref: "#/components/schemas/CoinAnnouncement"
    ArcadeGameTotals:
      type: object
      required:
        - kind
        - playedCount
        - paidCount
        - coins
      properties:
        kind:
          $ref: "#/components/schemas/ArcadeGameKind"
        playedCount:
          type: integer
        paidCount:
          type: integer
          description: The games that earned coins.
        coins:
          type: integer
    ArcadeStatistics:
      type: object
      required:
        - today
        - streak
        - playedDates
        - games
      properties:
        today:
          type: string
          format: date
        streak:
          $ref: "#/components/schemas/Streak"
        playedDates:
          type: array
          items:
            type: string
            format: date
          description: Oldest first.
        games:
          type: array
          items:
            $ref: "#/components/schemas/ArcadeGameTotals"
        bestWeeklyFinish:
          $ref: "#/components/schemas/WeeklyFinish"
    AssistantQuestionInput:
      type: object
      additionalProperties: false
      required:
        - text
      properties:
        text:
          type: string
          minLength: 1
          maxLength: 500
    AssistantStatus:
      type: object
      required:
        - dailyLimit
        - premiumDailyLimit
        - remainingCount
        - resetsAt
        - suggestedQuestions
      properties:
        dailyLimit:
          type: integer
        premiumDailyLimit:
          type: integer
        remainingCount:
          type: integer
        resetsAt:
          type: string
          format: date-time
        suggestedQuestions:
          type: array
          items:
            type: string
    AiMessageRole:
      type: string
      enum:
        - user
        - assistant
    AiMessage:
      type: object
      required:
        - id
        - userId
        - role
        - text
        - createdAt
      properties:
        id:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
        role:
          $ref: "#/components/schemas/AiMessageRole"
        text:
          type: string
        createdAt:
          type: string
          format: date-time
    AssistantSourceKind:
      type: string
      enum:
        - schedule
        - weather
        - standings
        - rankings
        - roster
        - statistics
        - recruiting
        - news
        - history
    AssistantSource:
      type: object
      description: Built from a retrieved record, never from the model's text.
      required:
        - kind
        - label
        - path
        - asOf
      properties:
        kind:
          $ref: "#/components/schemas/AssistantSourceKind"
        label:
          type: string
        path:
          type: string
          description: A deep-link path without a leading slash.
        asOf:
          type: string
          format: date
    AssistantExchange:
      type: object
      required:
        - question
        - answer
        - sources
      properties:
        question:
          $ref: "#/components/schemas/AiMessage"
        answer:
          $ref: "#/components/schemas/AiMessage"
        sources:
          type: array
          items:
            $ref: "#/components/schemas/AssistantSource"
    AssistantExchangePage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/AssistantExchange"
        nextCursor:
          type: string
    HistoryNote:
      type: object
      required:
        - id
        - title
        - text
        - asOf
      properties:
        id:
          type: string
          format: uuid
        sportId:
          type: string
        title:
          type: string
        text:
          type: string
        asOf:
          type: string
          format: date
    CatchUpBulletKind:
      type: string
      enum:
        - game
        - news
        - thread
        - recruiting
        - show
    CatchUpBullet:
      type: object
      required:
        - kind
        - text
        - sourceLabel
        - path
        - locked
      properties:
        kind:
          $ref: "#/components/schemas/CatchUpBulletKind"
        text:
          type: string
        sourceLabel:
          type: string
        path:
          type: string
          description: A deep-link path without a leading slash.
        sportId:
          type: string
        locked:
          type: boolean
          description: The source needs a subscription that the caller lacks.
    CatchUp:
      type: object
      required:
        - since
        - isSummarized
        - bullets
      properties:
        since:
          type: string
          format: date-time
        isSummarized:
          type: boolean
          description: False when the bullets are the sources' own headlines.
        bullets:
          type: array
          items:
            $ref: "#/components/schemas/CatchUpBullet"
    EmailAddress:
      type: string
      minLength: 1
      maxLength: 254
      pattern: ^[^@\s]+@[^@\s]+\.[^@\s]+$
    EmailInput:
      type: object
      additionalProperties: false
      required:
        - email
      properties:
        email:
          $ref: "#/components/schemas/EmailAddress"
    EmailCodeInput:
      type: object
      additionalProperties: false
      required:
        - email
        - code
      properties:
        email:
          $ref: "#/components/schemas/EmailAddress"
        code:
          type: string
          minLength: 6
          maxLength: 6
          pattern: ^[0-9]+$
    AppleCredentialInput:
      type: object
      additionalProperties: false
      required:
        - identityToken
        - authorizationCode
        - nonce
      properties:
        identityToken:
          type: string
          minLength: 1
          maxLength: 8000
        authorizationCode:
          type: string
          minLength: 1
          maxLength: 1000
        nonce:
          type: string
          minLength: 1
          maxLength: 200
    RefreshTokenInput:
      type: object
      additionalProperties: false
      required:
        - refreshToken
      properties:
        refreshToken:
          type: string
          minLength: 1
          maxLength: 200
    Tokens:
      type: object
      required:
        - accessToken
        - refreshToken
      properties:
        accessToken:
          type: string
        refreshToken:
          type: string
    StoreTransactionInput:
      type: object
      additionalProperties: false
      required:
        - signedTransaction
      properties:
        signedTransaction:
          type: string
          minLength: 1
          maxLength: 20000
    AppStoreNotification:
      type: object
      description: Apple defines this body, so properties that it adds later are ignored.
      required:
        - signedPayload
      properties:
        signedPayload:
          type: string
          minLength: 1
          maxLength: 100000
    SubscriptionPeriod:
      type: string
      enum:
        - monthly
        - yearly
    SubscriptionState:
      type: string
      description: "`expiring` has auto-renewal turned off, and `gracePeriod` has a failed payment."
      enum:
        - inactive
        - renewing
        - expiring
        - gracePeriod
    SubscriptionStatus:
      type: object
      required:
        - state
      properties:
        state:
          $ref: "#/components/schemas/SubscriptionState"
        period:
          $ref: "#/components/schemas/SubscriptionPeriod"
    CoinReason:
      type: string
      enum:
        - trivia
        - word
        - poll
        - pickem
        - showdown
        - nameplayer
        - prediction
        - streak
        - redemption
        - refund
    CoinTxn:
      type: object
      required:
        - id
        - amount
        - reason
        - refId
        - description
        - createdAt
      properties:
        id:
          type: string
          format: uuid
        amount:
          type: integer
        reason:
          $ref: "#/components/schemas/CoinReason"
        refId:
          type: string
        description:
          type: string
          description: What the coins were for, such as a reward name. May be empty.
        createdAt:
          type: string
          format: date-time
    CoinTxnPage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/CoinTxn"
        nextCursor:
          type: string
    BoardKind:
      type: string
      enum:
        - discussion
        - games
        - tickets
    Board:
      type: object
      required:
        - id
        - name
        - description
        - kind
        - premium
        - locked
      properties:
        id:
          type: string
        name:
          type: string
        description:
          type: string
        kind:
          $ref: "#/components/schemas/BoardKind"
        premium:
          type: boolean
        locked:
          type: boolean
          description: The viewer cannot read the board's threads.
        sportId:
          type: string
        latestThread:
          $ref: "#/components/schemas/BoardPreview"
        listingCount:
          type: integer
          description: The available listings of the ticket exchange.
    BoardPreview:
      type: object
      required:
        - title
        - lastActivityAt
      properties:
        title:
          type: string
        lastActivityAt:
          type: string
          format: date-time
    BoardList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Board"
    ReactionEmoji:
      type: string
      enum:
        - thumbsUp
        - heart
        - fire
        - laugh
        - clap
        - angry
    ReactionCount:
      type: object
      required:
        - emoji
        - count
        - reacted
      properties:
        emoji:
          $ref: "#/components/schemas/ReactionEmoji"
        count:
          type: integer
        reacted:
          type: boolean
          description: The count includes the viewer.
    Thread:
      type: object
      required:
        - id
        - boardId
        - boardName
        - kind
        - title
        - body
        - media
        - reactions
        - replyCount
        - hidden
        - createdAt
        - lastActivityAt
      properties:
        id:
          type: string
          format: uuid
        boardId:
          type: string
        boardName:
          type: string
        kind:
          $ref: "#/components/schemas/BoardKind"
        author:
          $ref: "#/components/schemas/UserSummary"
        title:
          type: string
        body:
          type: string
        media:
          type: array
          items:
            $ref: "#/components/schemas/Media"
        reactions:
          type: array
          items:
            $ref: "#/components/schemas/ReactionCount"
        replyCount:
          type: integer
        hidden:
          type: boolean
          description: Reports have hidden the thread from everyone but moderators.
        game:
          $ref: "#/components/schemas/Game"
        listing:
          $ref: "#/components/schemas/TicketListing"
        createdAt:
          type: string
          format: date-time
        editedAt:
          type: string
          format: date-time
        lastActivityAt:
          type: string
          format: date-time
    ThreadPage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Thread"
        nextCursor:
          type: string
    ThreadInput:
      type: object
      additionalProperties: false
      required:
        - title
        - body
      properties:
        title:
          type: string
          minLength: 5
          maxLength: 120
        body:
          type: string
          maxLength: 5000
        mediaIds:
          type: array
          maxItems: 4
          uniqueItems: true
          items:
            type: string
            format: uuid
          x-go-name: MediaIDs
    Reply:
      type: object
      required:
        - id
        - threadId
        - cursor
        - body
        - reactions
        - createdAt
      properties:
        id:
          type: string
          format: uuid
        threadId:
          type: string
          format: uuid
        cursor:
          type: string
          description: The cursor of the page that starts at this reply.
        author:
          $ref: "#/components/schemas/UserSummary"
        body:
          type: string
        quote:
          $ref: "#/components/schemas/ReplyQuote"
        reactions:
          type: array
          items:
            $ref: "#/components/schemas/ReactionCount"
        createdAt:
          type: string
          format: date-time
        editedAt:
          type: string
          format: date-time
    ReplyQuote:
      type: object
      description: Holds only `replyId` when the quoted reply is deleted, removed or by a blocked user.
      required:
        - replyId
      properties:
        replyId:
          type: string
          format: uuid
        author:
          $ref: "#/components/schemas/UserSummary"
        excerpt:
          type: string
    ReplyPage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Reply"
        nextCursor:
          type: string
        previousCursor:
          type: string
          description: Pass it with `backward`. That page may be empty.
    ReplyBody:
      type: string
      minLength: 1
      maxLength: 5000
    ReplyInput:
      type: object
      additionalProperties: false
      required:
        - body
      properties:
        body:
          $ref: "#/components/schemas/ReplyBody"
        quotedReplyId:
          type: string
          format: uuid
    ReplyEditInput:
      type: object
      additionalProperties: false
      required:
        - body
      properties:
        body:
          $ref: "#/components/schemas/ReplyBody"
    GameThread:
      type: object
      required:
        - replyCount
        - latestReplies
      properties:
        threadId:
          type: string
          format: uuid
          description: Absent until the game has a thread.
        replyCount:
          type: integer
        latestReplies:
          type: array
          description: Newest first.
          items:
            $ref: "#/components/schemas/Reply"
    BankName:
      type: string
      enum:
        - questions
        - words
        - polls
    BankFilter:
      type: string
      enum:
        - active
        - unused
        - scheduled
        - retired
    BankOption:
      type: string
      minLength: 1
      maxLength: 60
    BankQuestionInput:
      type: object
      additionalProperties: false
      required:
        - category
        - text
        - optionA
        - optionB
        - optionC
        - optionD
        - correctOptionIndex
        - explanation
      properties:
        category:
          type: string
          minLength: 1
          maxLength: 24
        text:
          type: string
          minLength: 1
          maxLength: 160
        optionA:
          $ref: "#/components/schemas/BankOption"
        optionB:
          $ref: "#/components/schemas/BankOption"
        optionC:
          $ref: "#/components/schemas/BankOption"
        optionD:
          $ref: "#/components/schemas/BankOption"
        correctOptionIndex:
          type: integer
          minimum: 0
          maximum: 3
        explanation:
          type: string
          minLength: 1
          maxLength: 200
    BankWordInput:
      type: object
      additionalProperties: false
      required:
        - text
        - definition
      properties:
        text:
          type: string
          minLength: 5
          maxLength: 5
          pattern: ^[A-Za-z]{5}$
        definition:
          type: string
          minLength: 1
          maxLength: 200
    BankPollInput:
      type: object
      additionalProperties: false
      required:
        - text
        - optionA
        - optionB
      properties:
        text:
          type: string
          minLength: 1
          maxLength: 160
        optionA:
          $ref: "#/components/schemas/BankOption"
        optionB:
          $ref: "#/components/schemas/BankOption"
        optionC:
          type: string
          maxLength: 60
          x-go-type-skip-optional-pointer: true
        optionD:
          type: string
          maxLength: 60
          x-go-type-skip-optional-pointer: true
    BankItemInput:
      type: object
      description: Needs the one of `question`, `word` and `poll` that matches the bank.
      additionalProperties: false
      properties:
        question:
          $ref: "#/components/schemas/BankQuestionInput"
        word:
          $ref: "#/components/schemas/BankWordInput"
        poll:
          $ref: "#/components/schemas/BankPollInput"
        scheduledOn:
          type: string
          format: date
    BankItemRetirementInput:
      type: object
      additionalProperties: false
      required:
        - isRetired
      properties:
        isRetired:
          type: boolean
    BankItem:
      type: object
      required:
        - id
        - bank
        - text
        - options
        - isRetired
      properties:
        id:
          type: string
          format: uuid
        bank:
          $ref: "#/components/schemas/BankName"
        text:
          type: string
        category:
          type: string
        options:
          type: array
          items:
            type: string
        correctOptionIndex:
          type: integer
        note:
          type: string
          description: The explanation of a question or the definition of a word.
        scheduledOn:
          type: string
          format: date
          description: Absent once that day is drawn or over.
        lastUsedOn:
          type: string
          format: date
        isRetired:
          type: boolean
    BankItemPage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/BankItem"
        nextCursor:
          type: string
    BankDay:
      type: object
      required:
        - date
        - isDrawn
        - canSchedule
        - items
      properties:
        date:
          type: string
          format: date
        isDrawn:
          type: boolean
        canSchedule:
          type: boolean
        items:
          type: array
          description: Leaves out a game for which the bank has too few items.
          items:
            $ref: "#/components/schemas/BankItem"
    BankOverview:
      type: object
      required:
        - bank
        - activeCount
        - unusedCount
        - unusedDayCount
        - days
      properties:
        bank:
          $ref: "#/components/schemas/BankName"
        activeCount:
          type: integer
        unusedCount:
          type: integer
        unusedDayCount:
          type: integer
          description: The whole days that the unused items can fill.
        days:
          type: array
          items:
            $ref: "#/components/schemas/BankDay"
    ArcadeContentOverview:
      type: object
      required:
        - banks
      properties:
        banks:
          type: array
          items:
            $ref: "#/components/schemas/BankOverview"
    TriviaVoidInput:
      type: object
      additionalProperties: false
      required:
        - questionIndex
      properties:
        questionIndex:
          type: integer
          minimum: 0
          maximum: 4
    RecentTriviaQuestion:
      type: object
      required:
        - category
        - text
        - options
        - correctOptionIndex
        - voided
      properties:
        category:
          type: string
        text:
          type: string
        options:
          type: array
          items:
            type: string
        correctOptionIndex:
          type: integer
        voided:
          type: boolean
    RecentTrivia:
      type: object
      required:
        - id
        - date
        - questions
      properties:
        id:
          type: string
        date:
          type: string
          format: date
        questions:
          type: array
          items:
            $ref: "#/components/schemas/RecentTriviaQuestion"
    RecentTriviaList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/RecentTrivia"
    FollowState:
      type: string
      enum:
        - pending
        - active
        - ended
    GameFollow:
      type: object
      required:
        - userId
        - gameId
        - state
        - game
      properties:
        userId:
          type: string
          format: uuid
        gameId:
          type: string
        state:
          $ref: "#/components/schemas/FollowState"
        activityToken:
          type: string
          description: The token of the Live Activity on the requesting device.
        game:
          $ref: "#/components/schemas/Game"
    GameFollowList:
      type: object
      required:
        - items
        - limit
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/GameFollow"
        limit:
          type: integer
          description: The most follows that can be pending or active.
    ActivityTokenInput:
      type: object
      additionalProperties: false
      required:
        - token
      properties:
        token:
          $ref: "#/components/schemas/PushToken"
    GameId:
      type: string
      minLength: 1
      maxLength: 120
    GameStatus:
      type: string
      enum:
        - scheduled
        - live
        - final
        - postponed
        - canceled
    GameSide:
      type: string
      enum:
        - home
        - away
    Team:
      type: object
      description: A school, with its rank and record in the sport at hand.
      required:
        - id
        - name
        - abbreviation
        - color
        - isUniversity
      properties:
        id:
          type: string
        name:
          type: string
        abbreviation:
          type: string
        color:
          type: string
          description: "In the form #RRGGBB."
        crestUrl:
          type: string
        isUniversity:
          type: boolean
        rank:
          type: integer
          description: In the latest AP poll, or the Coaches poll for a sport without one.
        record:
          type: string
          example: 5–1
    Game:
      type: object
      required:
        - id
        - sportId
        - homeTeam
        - awayTeam
        - home
        - away
        - startAt
        - startDate
        - isTimeTba
        - status
        - homeScore
        - awayScore
        - involvesUniversity
        - isOverridden
        - revision
        - updatedAt
      properties:
        id:
          type: string
        sportId:
          type: string
        homeTeam:
          type: string
        awayTeam:
          type: string
        homeCrestUrl:
          type: string
        awayCrestUrl:
          type: string
        home:
          $ref: "#/components/schemas/Team"
        away:
          $ref: "#/components/schemas/Team"
        startAt:
          type: string
          format: date-time
          description: Noon in the home time zone while the time is TBA.
        startDate:
          type: string
          format: date
          description: The day in the home time zone.
        isTimeTba:
          type: boolean
          x-go-name: IsTimeTBA
          description: When true, show startDate and no time.
        venueName:
          type: string
        venueLat:
          type: number
        venueLon:
          type: number
        broadcast:
          type: string
        status:
          $ref: "#/components/schemas/GameStatus"
        homeScore:
          type: integer
        awayScore:
          type: integer
        clock:
          type: string
          example: 8:42
        period:
          type: string
          example: Q3
        down:
          type: integer
        distance:
          type: integer
          description: Present with down. Zero means goal to go.
        possession:
          $ref: "#/components/schemas/GameSide"
        involvesUniversity:
          type: boolean
        isOverridden:
          type: boolean
          description: Staff keep the score, and the feed is ignored.
        revision:
          type: integer
          description: Rises with every change.
        updatedAt:
          type: string
          format: date-time
    GamePage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Game"
        nextCursor:
          type: string
    GameStateInput:
      type: object
      description: The whole scoreboard. An omitted field is cleared.
      additionalProperties: false
      required:
        - status
        - homeScore
        - awayScore
      properties:
        status:
          $ref: "#/components/schemas/GameStatus"
        homeScore:
          type: integer
          minimum: 0
          maximum: 999
        awayScore:
          type: integer
          minimum: 0
          maximum: 999
        clock:
          type: string
          maxLength: 12
        period:
          type: string
          maxLength: 12
        down:
          type: integer
          minimum: 1
          maximum: 4
        distance:
          type: integer
          minimum: 0
          maximum: 99
        possession:
          $ref: "#/components/schemas/GameSide"
    GameDay:
      type: object
      required:
        - games
        - polls
      properties:
        games:
          type: array
          description: The university's season and the next week of other teams' games, by start time.
          items:
            $ref: "#/components/schemas/Game"
        polls:
          type: array
          items:
            $ref: "#/components/schemas/RankingPoll"
    RankingPollId:
      type: string
      enum:
        - ap
        - coaches
    RankingPoll:
      type: object
      required:
        - poll
        - week
        - hasPreviousWeek
        - rankings
        - updatedAt
      properties:
        poll:
          $ref: "#/components/schemas/RankingPollId"
        week:
          type: integer
          description: Zero is the preseason poll.
        hasPreviousWeek:
          type: boolean
        rankings:
          type: array
          items:
            $ref: "#/components/schemas/TeamRanking"
        updatedAt:
          type: string
          format: date-time
    TeamRanking:
      type: object
      required:
        - rank
        - team
        - record
      properties:
        rank:
          type: integer
        previousRank:
          type: integer
          description: Absent for a team that was unranked.
        team:
          $ref: "#/components/schemas/Team"
        record:
          type: string
    GamePreview:
      type: object
      required:
        - standings
      properties:
        standings:
          type: array
          description: By conference, leader first.
          items:
            $ref: "#/components/schemas/TeamStanding"
        forecast:
          $ref: "#/components/schemas/GameForecast"
    TeamStanding:
      type: object
      required:
        - conference
        - team
        - wins
        - losses
        - ties
        - confWins
        - confLosses
        - confTies
        - updatedAt
      properties:
        conference:
          type: string
        team:
          $ref: "#/components/schemas/Team"
        wins:
          type: integer
        losses:
          type: integer
        ties:
          type: integer
        confWins:
          type: integer
        confLosses:
          type: integer
        confTies:
          type: integer
        updatedAt:
          type: string
          format: date-time
    WeatherCondition:
      type: string
      enum:
        - sunny
        - clear
        - partlyCloudy
        - cloudy
        - fog
        - windy
        - rain
        - storms
        - snow
    GameForecast:
      type: object
      required:
        - condition
        - temperatureF
        - updatedAt
      properties:
        condition:
          $ref: "#/components/schemas/WeatherCondition"
        temperatureF:
          type: integer
        precipitationPercent:
          type: integer
        windMph:
          type: integer
        humidityPercent:
          type: integer
        updatedAt:
          type: string
          format: date-time
    Health:
      type: object
      required:
        - status
      properties:
        status:
          type: string
          enum:
            - ok
            - degraded
    HomeFeed:
      type: object
      required:
        - shows
        - posts
        - articles
      properties:
        game:
          description: The university's live game, or else its next game, or else its last result.
          allOf:
            - $ref: "#/components/schemas/Game"
        forecast:
          $ref: "#/components/schemas/GameForecast"
        shows:
          type: array
          description: The live shows, or else the next one.
          items:
            $ref: "#/components/schemas/Show"
        posts:
          type: array
          items:
            $ref: "#/components/schemas/InsiderItem"
        articles:
          type: array
          items:
            $ref: "#/components/schemas/InsiderItem"
    LeaderboardPeriod:
      type: string
      enum:
        - weekly
        - season
        - last-week
    LeaderboardEntry:
      type: object
      required:
        - rank
        - coins
        - user
      properties:
        rank:
          type: integer
        coins:
          type: integer
        user:
          $ref: "#/components/schemas/UserSummary"
    OwnLeaderboardEntry:
      type: object
      required:
        - coins
      properties:
        rank:
          type: integer
          description: Absent until the user has earned coins in the period.
        coins:
          type: integer
        coinsToPass:
          type: integer
          description: The coins needed to pass the fan one rank above.
    LeaderboardPage:
      type: object
      required:
        - items
        - currentUserEntry
        - firstDay
        - lastDay
        - endsAt
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/LeaderboardEntry"
        nextCursor:
          type: string
        currentUserEntry:
          $ref: "#/components/schemas/OwnLeaderboardEntry"
        firstDay:
          type: string
          format: date
        lastDay:
          type: string
          format: date
        endsAt:
          type: string
          format: date-time
    WeeklyFinish:
      type: object
      required:
        - weekStart
        - rank
        - coins
      properties:
        weekStart:
          type: string
          format: date
        rank:
          type: integer
        coins:
          type: integer
    MediaKind:
      type: string
      enum:
        - photo
        - clip
    Media:
      type: object
      description: An upload. Its URLs are signed, change once a day and stay valid for at least a day.
      required:
        - id
        - ownerId
        - kind
        - url
        - width
        - height
      properties:
        id:
          type: string
          format: uuid
        ownerId:
          type: string
          format: uuid
        kind:
          $ref: "#/components/schemas/MediaKind"
        url:
          type: string
        thumbnailUrl:
          type: string
          description: Present for a photo.
        width:
          type: integer
        height:
          type: integer
        durationSec:
          type: integer
          description: Present for a clip.
    FanPhoto:
      type: object
      required:
        - id
        - author
        - media
        - caption
        - createdAt
      properties:
        id:
          type: string
          format: uuid
        author:
          $ref: "#/components/schemas/UserSummary"
        media:
          $ref: "#/components/schemas/Media"
        caption:
          type: string
        createdAt:
          type: string
          format: date-time
    FanPhotoInput:
      type: object
      additionalProperties: false
      required:
        - mediaId
        - caption
      properties:
        mediaId:
          type: string
          format: uuid
        caption:
          type: string
          maxLength: 140
    FanPhotoPage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/FanPhoto"
        nextCursor:
          type: string
    ReportInput:
      type: object
      additionalProperties: false
      required:
        - targetId
        - reason
      properties:
        targetId:
          type: string
          format: uuid
        reason:
          type: string
          minLength: 1
          maxLength: 300
    ReportState:
      type: string
      enum:
        - open
        - actioned
        - dismissed
    Report:
      type: object
      required:
        - id
        - targetId
        - reporterId
        - reason
        - state
      properties:
        id:
          type: string
          format: uuid
        targetId:
          type: string
          format: uuid
        reporterId:
          type: string
          format: uuid
        reason:
          type: string
        state:
          $ref: "#/components/schemas/ReportState"
    ReportTargetKind:
      type: string
      enum:
        - thread
        - listing
        - reply
        - chatMessage
        - fanPhoto
    ReportSummary:
      type: object
      required:
        - id
        - reason
      properties:
        id:
          type: string
          format: uuid
        reporter:
          $ref: "#/components/schemas/UserSummary"
        reason:
          type: string
    ReportedContent:
      type: object
      required:
        - targetId
        - kind
        - location
        - body
        - media
        - isHidden
        - createdAt
        - reportCount
        - reports
      properties:
        targetId:
          type: string
          format: uuid
        kind:
          $ref: "#/components/schemas/ReportTargetKind"
        author:
          $ref: "#/components/schemas/UserSummary"
        authorMutedUntil:
          type: string
          format: date-time
        location:
          type: string
          description: The name of the board, thread, show or gallery.
        threadId:
          type: string
          format: uuid
        showId:
          type: string
          format: uuid
        title:
          type: string
          x-go-type-skip-optional-pointer: true
        body:
          type: string
        media:
          type: array
          items:
            $ref: "#/components/schemas/Media"
        isHidden:
          type: boolean
        createdAt:
          type: string
          format: date-time
        reportCount:
          type: integer
        reports:
          type: array
          description: The first five open reports.
          items:
            $ref: "#/components/schemas/ReportSummary"
    ReportedContentPage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/ReportedContent"
        nextCursor:
          type: string
    ModerationCounts:
      type: object
      required:
        - reportedContentCount
        - redemptionCount
      properties:
        reportedContentCount:
          type: integer
        redemptionCount:
          type: integer
    MuteInput:
      type: object
      additionalProperties: false
      required:
        - durationHours
      properties:
        durationHours:
          type: integer
          minimum: 1
          maximum: 8760
    MuteStatus:
      type: object
      properties:
        mutedUntil:
          type: string
          format: date-time
          description: Present while a mute is running.
    MutedUser:
      type: object
      required:
        - user
        - mutedUntil
      properties:
        user:
          $ref: "#/components/schemas/UserSummary"
        mutedUntil:
          type: string
          format: date-time
    MutedUserPage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/MutedUser"
        nextCursor:
          type: string
    BlockedTermInput:
      type: object
      additionalProperties: false
      required:
        - term
      properties:
        term:
          type: string
          minLength: 1
          maxLength: 60
    BlockedTermList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            type: string
    ModeratorAction:
      type: object
      required:
        - id
        - kind
        - detail
        - createdAt
      properties:
        id:
          type: string
          format: uuid
        kind:
          type: string
          description: A verb and a noun, such as `approveListing`.
        moderator:
          $ref: "#/components/schemas/UserSummary"
        targetUser:
          $ref: "#/components/schemas/UserSummary"
        detail:
          type: string
        createdAt:
          type: string
          format: date-time
    ModeratorActionPage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/ModeratorAction"
        nextCursor:
          type: string
    NamePlayerGuessInput:
      type: object
      additionalProperties: false
      required:
        - playerId
      properties:
        playerId:
          type: string
          minLength: 1
          maxLength: 64
    NamePlayerClue:
      type: object
      required:
        - label
      properties:
        label:
          type: string
        value:
          type: string
          description: Absent while the clue is locked.
    NamePlayerCandidate:
      type: object
      required:
        - id
        - name
        - sportName
      properties:
        id:
          type: string
        name:
          type: string
        sportName:
          type: string
    NamePlayerResult:
      type: object
      required:
        - solved
        - player
        - coinsAwarded
        - statistics
      properties:
        solved:
          type: boolean
        player:
          $ref: "#/components/schemas/NamePlayerCandidate"
        coinsAwarded:
          type: integer
        statistics:
          $ref: "#/components/schemas/GuessStatistics"
    NamePlayerGame:
      type: object
      description: The game has `result` once the user has finished it.
      required:
        - id
        - date
        - locksAt
        - clues
        - candidates
        - wrongGuesses
        - maxGuessCount
      properties:
        id:
          type: string
        date:
          type: string
          format: date
        locksAt:
          type: string
          format: date-time
        clues:
          type: array
          items:
            $ref: "#/components/schemas/NamePlayerClue"
        jerseyNumber:
          type: string
          description: Absent while a clue is locked. Empty for a player without one.
        candidates:
          type: array
          description: The players that the user can still guess, by name, from the rosters as the game was drawn.
          items:
            $ref: "#/components/schemas/NamePlayerCandidate"
        wrongGuesses:
          type: array
          items:
            $ref: "#/components/schemas/NamePlayerCandidate"
        maxGuessCount:
          type: integer
        result:
          $ref: "#/components/schemas/NamePlayerResult"
    NamePlayerMove:
      type: object
      required:
        - game
        - receipt
      properties:
        game:
          $ref: "#/components/schemas/NamePlayerGame"
        receipt:
          $ref: "#/components/schemas/PlayReceipt"
    InsiderItemKind:
      type: string
      enum:
        - post
        - article
        - podcast
        - video
    InsiderTag:
      type: string
      minLength: 1
      maxLength: 30
      description: Matched in any letter case.
    CoverScene:
      type: string
      description: The drawing of the sport that the app shows when there is no cover photo.
      enum:
        - venue
        - ball
        - playbook
        - jersey
    InsiderItem:
      type: object
      required:
        - id
        - kind
        - title
        - sportId
        - tag
        - premium
        - locked
        - published
        - publishedAt
        - coverScene
      properties:
        id:
          type: string
          format: uuid
        kind:
          $ref: "#/components/schemas/InsiderItemKind"
        author:
          $ref: "#/components/schemas/UserSummary"
        title:
          type: string
        sportId:
          type: string
        tag:
          type: string
        premium:
          type: boolean
        published:
          type: boolean
        publishedAt:
          type: string
          format: date-time
        coverScene:
          $ref: "#/components/schemas/CoverScene"
        locked:
          type: boolean
          description: A locked item has none of the following properties.
        body:
          type: string
          description: |
            One paragraph per line. A line that starts with "## " is a heading, "> " a quote and "- " a list item.
            In a list of items, only the first 280 characters, as plain text.
        readingMinutes:
          type: integer
          description: Present for an article.
        cover:
          $ref: "#/components/schemas/Media"
        mediaUrl:
          type: string
          description: An absolute URL or a path on the API's host.
        durationSec:
          type: integer
        editedAt:
          type: string
          format: date-time
    InsiderItemInput:
      type: object
      additionalProperties: false
      description: A new item without a kind is a post. Only a podcast or video has a mediaUrl, and must have one.
      required:
        - title
        - body
        - sportId
        - tag
        - premium
      properties:
        kind:
          $ref: "#/components/schemas/InsiderItemKind"
        title:
          type: string
          minLength: 5
          maxLength: 120
        body:
          type: string
          minLength: 1
          maxLength: 20000
        sportId:
          $ref: "#/components/schemas/SportId"
        tag:
          $ref: "#/components/schemas/InsiderTag"
        premium:
          type: boolean
        coverScene:
          $ref: "#/components/schemas/CoverScene"
        coverMediaId:
          type: string
          format: uuid
        mediaUrl:
          type: string
          minLength: 1
          maxLength: 2000
          pattern: ^(https:/)?/[^\s/]\S*$
        durationSec:
          type: integer
          minimum: 1
          maximum: 86400
    InsiderItemPage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/InsiderItem"
        nextCursor:
          type: string
    InsiderTagList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            type: string
    PushToken:
      type: string
      minLength: 2
      maxLength: 512
      pattern: ^[0-9a-f]+$
    DeviceInput:
      type: object
      additionalProperties: false
      required:
        - deviceToken
      properties:
        deviceToken:
          $ref: "#/components/schemas/PushToken"
        pushToStartToken:
          $ref: "#/components/schemas/PushToken"
    NotificationTopic:
      type: string
      enum:
        - scores
        - insider
        - shows
        - replies
        - arcade
        - rewards
    NotificationSettings:
      type: object
      required:
        - disabledTopics
      properties:
        disabledTopics:
          type: array
          items:
            $ref: "#/components/schemas/NotificationTopic"
    NotificationTopicInput:
      type: object
      additionalProperties: false
      required:
        - isEnabled
      properties:
        isEnabled:
          type: boolean
    PickemPickInput:
      type: object
      additionalProperties: false
      required:
        - teamId
      properties:
        teamId:
          type: string
          minLength: 1
          maxLength: 200
    PickemPick:
      type: object
      required:
        - teamId
        - outcome
        - coinsAwarded
      properties:
        teamId:
          type: string
        outcome:
          $ref: "#/components/schemas/PickOutcome"
        coinsAwarded:
          type: integer
    PickOutcome:
      type: string
      enum:
        - pending
        - correct
        - wrong
        - void
    PickRecord:
      type: object
      description: Totals of picks or predictions. Pending and void ones are neither correct nor wrong.
      required:
        - pickCount
        - correctCount
        - wrongCount
        - coins
      properties:
        pickCount:
          type: integer
        correctCount:
          type: integer
        wrongCount:
          type: integer
        coins:
          type: integer
    PickemCrowd:
      type: object
      description: How all fans picked. It is absent before the lock, and when nobody picked.
      required:
        - pickCount
        - homePercent
        - awayPercent
      properties:
        pickCount:
          type: integer
        homePercent:
          type: integer
        awayPercent:
          type: integer
    PickemMatchupState:
      type: string
      enum:
        - open
        - locked
        - decided
        - void
    PickemMatchup:
      type: object
      required:
        - id
        - game
        - state
        - locksAt
      properties:
        id:
          type: string
        game:
          $ref: "#/components/schemas/Game"
        state:
          $ref: "#/components/schemas/PickemMatchupState"
        locksAt:
          type: string
          format: date-time
        pick:
          $ref: "#/components/schemas/PickemPick"
        crowd:
          $ref: "#/components/schemas/PickemCrowd"
    PickemWeek:
      type: object
      required:
        - weekStart
        - endsAt
        - matchups
        - record
        - seasonRecord
      properties:
        weekStart:
          type: string
          format: date
        endsAt:
          type: string
          format: date-time
        matchups:
          type: array
          items:
            $ref: "#/components/schemas/PickemMatchup"
          description: In order of start time.
        record:
          $ref: "#/components/schemas/PickRecord"
        seasonRecord:
          $ref: "#/components/schemas/PickRecord"
    PickemWeekSummary:
      type: object
      required:
        - weekStart
        - record
      properties:
        weekStart:
          type: string
          format: date
        record:
          $ref: "#/components/schemas/PickRecord"
    PickemHistory:
      type: object
      required:
        - seasonRecord
        - weeks
      properties:
        seasonRecord:
          $ref: "#/components/schemas/PickRecord"
        weeks:
          type: array
          description: The weeks in which the user picked, newest first.
          items:
            $ref: "#/components/schemas/PickemWeekSummary"
    PickemMove:
      type: object
      required:
        - pick
        - receipt
      properties:
        pick:
          $ref: "#/components/schemas/PickemPick"
        receipt:
          $ref: "#/components/schemas/PlayReceipt"
    PollVoteInput:
      type: object
      additionalProperties: false
      required:
        - optionIndex
      properties:
        optionIndex:
          type: integer
          minimum: 0
          maximum: 3
    PollResult:
      type: object
      required:
        - optionIndex
        - voteCount
        - percents
        - coinsAwarded
      properties:
        optionIndex:
          type: integer
        voteCount:
          type: integer
        percents:
          type: array
          items:
            type: integer
          description: One per option.
        coinsAwarded:
          type: integer
    PollGame:
      type: object
      description: "`result` is present once the user has voted."
      required:
        - id
        - date
        - locksAt
        - question
        - options
      properties:
        id:
          type: string
        date:
          type: string
          format: date
        locksAt:
          type: string
          format: date-time
        question:
          type: string
        options:
          type: array
          items:
            type: string
        result:
          $ref: "#/components/schemas/PollResult"
    PollMove:
      type: object
      required:
        - game
        - receipt
      properties:
        game:
          $ref: "#/components/schemas/PollGame"
        receipt:
          $ref: "#/components/schemas/PlayReceipt"
    PredictionInput:
      type: object
      additionalProperties: false
      required:
        - sportId
        - question
        - options
        - locksAt
      properties:
        sportId:
          $ref: "#/components/schemas/SportId"
        question:
          type: string
          minLength: 5
          maxLength: 120
        options:
          type: array
          minItems: 2
          maxItems: 6
          items:
            $ref: "#/components/schemas/PredictionLabelInput"
        locksAt:
          type: string
          format: date-time
          maxLength: 40
    PredictionLabelInput:
      type: object
      additionalProperties: false
      required:
        - label
      properties:
        label:
          type: string
          minLength: 1
          maxLength: 60
    PredictionOptionInput:
      type: object
      additionalProperties: false
      required:
        - optionIndex
        - revision
      properties:
        optionIndex:
          type: integer
          minimum: 0
          maximum: 5
        revision:
          type: integer
          minimum: 1
          maximum: 1000000
          description: The revision of the prediction that the user saw.
    PredictionState:
      type: string
      enum:
        - open
        - locked
        - resolved
    PredictionAnswer:
      type: object
      required:
        - optionIndex
        - coinsAwarded
      properties:
        optionIndex:
          type: integer
        coinsAwarded:
          type: integer
    PredictionCrowd:
      type: object
      description: How all fans answered. It is absent before the lock, and when nobody answered.
      required:
        - answerCount
        - percents
      properties:
        answerCount:
          type: integer
        percents:
          type: array
          items:
            type: integer
    Prediction:
      type: object
      required:
        - id
        - revision
        - sportId
        - question
        - options
        - state
        - locksAt
      properties:
        id:
          type: string
        revision:
          type: integer
          description: Rises with each edit.
        sportId:
          type: string
        question:
          type: string
        options:
          type: array
          items:
            type: string
        state:
          $ref: "#/components/schemas/PredictionState"
        locksAt:
          type: string
          format: date-time
        correctOptionIndex:
          type: integer
        answer:
          $ref: "#/components/schemas/PredictionAnswer"
        crowd:
          $ref: "#/components/schemas/PredictionCrowd"
    PredictionList:
      type: object
      required:
        - items
        - record
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Prediction"
          description: In order of lock time.
        record:
          $ref: "#/components/schemas/PickRecord"
    PredictionMove:
      type: object
      required:
        - answer
        - record
        - receipt
      properties:
        answer:
          $ref: "#/components/schemas/PredictionAnswer"
        record:
          $ref: "#/components/schemas/PickRecord"
        receipt:
          $ref: "#/components/schemas/PlayReceipt"
    ManagedPrediction:
      type: object
      required:
        - prediction
        - answerCount
        - isEditable
      properties:
        prediction:
          $ref: "#/components/schemas/Prediction"
        answerCount:
          type: integer
          description: It can be five seconds old. isEditable is current.
        isEditable:
          type: boolean
    ManagedPredictionList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/ManagedPrediction"
    Handle:
      type: string
      minLength: 3
      maxLength: 20
      pattern: ^[A-Za-z0-9_]+$
    Role:
      type: string
      enum:
        - fan
        - insider
        - moderator
    FlairId:
      type: string
      enum:
        - student
        - alum
        - lifer
        - seasonTickets
        - parent
        - faculty
        - tailgater
        - roadCrew
        - newFan
    FrameId:
      type: string
      enum:
        - gold
        - cardinal
        - ice
    ThemeId:
      type: string
      enum:
        - blackout
        - whiteout
        - midnight
        - vintage
    IconId:
      type: string
      enum:
        - classic
        - homeWhite
        - garnet
        - gold
        - nightGame
        - turf
    Profile:
      type: object
      required:
        - id
        - role
        - themeId
        - iconId
        - isPremium
        - coins
        - streakDays
        - favoriteSportIds
        - createdAt
      properties:
        id:
          type: string
          format: uuid
        handle:
          type: string
          description: Absent until onboarding is complete.
        role:
          $ref: "#/components/schemas/Role"
        flairId:
          $ref: "#/components/schemas/FlairId"
        frameId:
          $ref: "#/components/schemas/FrameId"
        themeId:
          $ref: "#/components/schemas/ThemeId"
        iconId:
          $ref: "#/components/schemas/IconId"
        isPremium:
          type: boolean
        premiumUntil:
          type: string
          format: date-time
        coins:
          type: integer
        streakDays:
          type: integer
          description: Zero when the last play was before yesterday.
        lastPlayDate:
          type: string
          format: date
        favoriteSportIds:
          type: array
          items:
            type: string
          x-go-name: FavoriteSportIDs
        mutedUntil:
          type: string
          format: date-time
          description: Present while a mute is running.
        createdAt:
          type: string
          format: date-time
    ProfileInput:
      type: object
      additionalProperties: false
      minProperties: 1
      properties:
        handle:
          $ref: "#/components/schemas/Handle"
        flairId:
          nullable: true
          allOf:
            - $ref: "#/components/schemas/FlairId"
        frameId:
          nullable: true
          allOf:
            - $ref: "#/components/schemas/FrameId"
        themeId:
          $ref: "#/components/schemas/ThemeId"
        iconId:
          $ref: "#/components/schemas/IconId"
        favoriteSportIds:
          type: array
          maxItems: 30
          uniqueItems: true
          items:
            $ref: "#/components/schemas/SportId"
          x-go-name: FavoriteSportIDs
    HandleAvailability:
      type: object
      required:
        - available
      properties:
        available:
          type: boolean
    UserSummary:
      type: object
      description: What other fans see of a user. Where it is optional, its absence means a deleted user.
      required:
        - id
        - handle
        - role
      properties:
        id:
          type: string
          format: uuid
        handle:
          type: string
        role:
          $ref: "#/components/schemas/Role"
        flairId:
          $ref: "#/components/schemas/FlairId"
        frameId:
          $ref: "#/components/schemas/FrameId"
    PublicProfile:
      type: object
      required:
        - user
        - streakDays
        - longestStreakDays
        - favoriteSportIds
        - createdAt
        - isBlocked
      properties:
        user:
          $ref: "#/components/schemas/UserSummary"
        streakDays:
          type: integer
        longestStreakDays:
          type: integer
        favoriteSportIds:
          type: array
          items:
            type: string
          x-go-name: FavoriteSportIDs
        createdAt:
          type: string
          format: date-time
        isBlocked:
          type: boolean
          description: Whether the signed-in user has blocked this user.
    UserSummaryPage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/UserSummary"
        nextCursor:
          type: string
    ProspectStatus:
      type: string
      enum:
        - target
        - offered
        - visited
        - committed
        - signed
        - elsewhere
    Prospect:
      type: object
      required:
        - id
        - sportId
        - name
        - position
        - stars
        - status
        - classYear
        - isTransfer
        - school
        - hometown
        - notesLocked
        - updatedAt
      properties:
        id:
          type: string
          format: uuid
        sportId:
          type: string
        name:
          type: string
        position:
          type: string
        stars:
          type: integer
          description: Zero means unrated.
        status:
          $ref: "#/components/schemas/ProspectStatus"
        classYear:
          type: integer
          description: The year of enrollment.
        isTransfer:
          type: boolean
        school:
          type: string
        hometown:
          type: string
        notes:
          type: string
          description: Absent unless the viewer reads premium content.
        notesLocked:
          type: boolean
          description: There are notes that the viewer cannot read.
        updatedAt:
          type: string
          format: date-time
    ProspectInput:
      type: object
      additionalProperties: false
      required:
        - sportId
        - name
        - position
        - stars
        - status
        - classYear
        - isTransfer
        - school
        - hometown
        - notes
      properties:
        sportId:
          $ref: "#/components/schemas/SportId"
        name:
          type: string
          minLength: 1
          maxLength: 80
        position:
          type: string
          minLength: 1
          maxLength: 30
        stars:
          type: integer
          minimum: 0
          maximum: 5
        status:
          $ref: "#/components/schemas/ProspectStatus"
        classYear:
          type: integer
          minimum: 2000
          maximum: 2100
        isTransfer:
          type: boolean
        school:
          type: string
          maxLength: 80
        hometown:
          type: string
          maxLength: 80
        notes:
          type: string
          maxLength: 2000
    ProspectPage:
      type: object
      required:
        - items
        - summary
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Prospect"
        nextCursor:
          type: string
        summary:
          $ref: "#/components/schemas/RecruitingSummary"
    RecruitingSummary:
      type: object
      description: Totals for the requested sport, whatever the status filter.
      required:
        - commitCount
        - openCount
      properties:
        commitCount:
          type: integer
          description: Committed or signed.
        openCount:
          type: integer
          description: Targeted, offered or visited.
        averageCommitStars:
          type: number
          format: double
          description: Absent without a rated commit.
    RewardArtId:
      type: string
      enum:
        - gift
        - sticker
        - microphone
        - cap
        - hoodie
        - shirt
        - ticket
        - pennant
        - football
        - popcorn
        - poster
        - trophy
    RewardName:
      type: string
      minLength: 1
      maxLength: 60
    RewardDescription:
      type: string
      maxLength: 500
    RewardInstructions:
      type: string
      minLength: 1
      maxLength: 500
    RewardCost:
      type: integer
      minimum: 1
      maximum: 1000000
    RewardStock:
      type: integer
      minimum: 0
      maximum: 1000000
    RewardPerFanLimit:
      type: integer
      minimum: 1
      maximum: 100
    Reward:
      type: object
      required:
        - id
        - name
        - description
        - instructions
        - artId
        - costCoins
        - stock
        - isLimitReached
        - isRetired
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        description:
          type: string
        instructions:
          type: string
          description: How the reward is picked up or delivered.
        artId:
          $ref: "#/components/schemas/RewardArtId"
        costCoins:
          type: integer
        stock:
          type: integer
        perFanLimit:
          type: integer
        isLimitReached:
          type: boolean
          description: Whether the signed-in user has reached `perFanLimit`.
        isRetired:
          type: boolean
    RewardList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Reward"
    RewardInput:
      type: object
      additionalProperties: false
      required:
        - name
        - description
        - instructions
        - costCoins
        - stock
      properties:
        name:
          $ref: "#/components/schemas/RewardName"
        description:
          $ref: "#/components/schemas/RewardDescription"
        instructions:
          $ref: "#/components/schemas/RewardInstructions"
        costCoins:
          $ref: "#/components/schemas/RewardCost"
        stock:
          $ref: "#/components/schemas/RewardStock"
        artId:
          $ref: "#/components/schemas/RewardArtId"
        perFanLimit:
          $ref: "#/components/schemas/RewardPerFanLimit"
    RewardUpdateInput:
      type: object
      description: Without `perFanLimit` the reward has no limit. Without `stockUpdate` its stock is unchanged.
      additionalProperties: false
      required:
        - name
        - description
        - instructions
        - costCoins
        - artId
      properties:
        name:
          $ref: "#/components/schemas/RewardName"
        description:
          $ref: "#/components/schemas/RewardDescription"
        instructions:
          $ref: "#/components/schemas/RewardInstructions"
        costCoins:
          $ref: "#/components/schemas/RewardCost"
        stockUpdate:
          $ref: "#/components/schemas/RewardStockInput"
        artId:
          $ref: "#/components/schemas/RewardArtId"
        perFanLimit:
          $ref: "#/components/schemas/RewardPerFanLimit"
    RewardStockInput:
      type: object
      description: Sets the stock only while it still equals `expectedStock`.
      additionalProperties: false
      required:
        - expectedStock
        - stock
      properties:
        expectedStock:
          type: integer
          minimum: 0
          maximum: 2147483647
        stock:
          $ref: "#/components/schemas/RewardStock"
    RedemptionState:
      type: string
      enum:
        - requested
        - approved
        - fulfilled
        - rejected
        - canceled
    Redemption:
      type: object
      required:
        - id
        - rewardId
        - rewardName
        - artId
        - instructions
        - costCoins
        - state
        - moderatorNote
        - createdAt
      properties:
        id:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
          description: Absent once the account is deleted.
        rewardId:
          type: string
          format: uuid
        rewardName:
          type: string
          description: The name at the time of the request.
        artId:
          $ref: "#/components/schemas/RewardArtId"
        instructions:
          type: string
        costCoins:
          type: integer
          description: The price at the time of the request.
        state:
          $ref: "#/components/schemas/RedemptionState"
        claimCode:
          type: string
          description: Present from approval on.
        moderatorNote:
          type: string
          description: The approval's note or the rejection's reason. May be empty.
        createdAt:
          type: string
          format: date-time
        approvedAt:
          type: string
          format: date-time
        closedAt:
          type: string
          format: date-time
          description: When it was fulfilled, rejected or canceled.
    RedemptionPage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Redemption"
        nextCursor:
          type: string
    RedemptionInput:
      type: object
      additionalProperties: false
      required:
        - expectedCostCoins
      properties:
        expectedCostCoins:
          $ref: "#/components/schemas/RewardCost"
    RedemptionApprovalInput:
      type: object
      additionalProperties: false
      properties:
        note:
          type: string
          maxLength: 300
          x-go-type-skip-optional-pointer: true
    RedemptionRejectionInput:
      type: object
      additionalProperties: false
      required:
        - reason
      properties:
        reason:
          type: string
          minLength: 1
          maxLength: 300
    RedemptionRequester:
      type: object
      required:
        - user
        - accountCreatedAt
        - coins
        - recentEarnedCoins
      properties:
        user:
          $ref: "#/components/schemas/UserSummary"
        accountCreatedAt:
          type: string
          format: date-time
        coins:
          type: integer
        recentEarnedCoins:
          type: integer
          description: Awards and corrections of the last seven days.
    RedemptionQueueItem:
      type: object
      description: Has no `requester` once the account is deleted.
      required:
        - redemption
      properties:
        redemption:
          $ref: "#/components/schemas/Redemption"
        requester:
          $ref: "#/components/schemas/RedemptionRequester"
    RedemptionQueuePage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/RedemptionQueueItem"
        nextCursor:
          type: string
    ShowdownChallengeInput:
      type: object
      additionalProperties: false
      required:
        - handle
      properties:
        handle:
          $ref: "#/components/schemas/Handle"
    ShowdownTimerInput:
      type: object
      additionalProperties: false
      required:
        - questionIndex
      properties:
        questionIndex:
          type: integer
          minimum: 0
          maximum: 4
    ShowdownAnswerInput:
      type: object
      additionalProperties: false
      required:
        - questionIndex
      properties:
        questionIndex:
          type: integer
          minimum: 0
          maximum: 4
        optionIndex:
          type: integer
          minimum: 0
          maximum: 3
          description: Omitted to report a timeout.
    ShowdownOutcome:
      type: string
      enum:
        - won
        - lost
        - tied
    ShowdownPairing:
      type: string
      enum:
        - queued
        - challenging
        - paired
    ShowdownScore:
      type: object
      required:
        - correctCount
        - timeMs
      properties:
        correctCount:
          type: integer
        timeMs:
          type: integer
    ShowdownSummary:
      type: object
      description: |
        `opponent` is the paired or the challenged fan. `outcome` is present once the match is decided,
        and `opponentScore` only then, if an opponent answered.
      required:
        - gameId
        - date
        - pairing
        - questionCount
        - completedCount
        - ownScore
        - coinsAwarded
      properties:
        gameId:
          type: string
        date:
          type: string
          format: date
        pairing:
          $ref: "#/components/schemas/ShowdownPairing"
        opponent:
          $ref: "#/components/schemas/UserSummary"
        questionCount:
          type: integer
        completedCount:
          type: integer
          description: The questions that the user answered or ran out of time on.
        ownScore:
          $ref: "#/components/schemas/ShowdownScore"
        opponentScore:
          $ref: "#/components/schemas/ShowdownScore"
        outcome:
          $ref: "#/components/schemas/ShowdownOutcome"
        coinsAwarded:
          type: integer
    ShowdownSummaryPage:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/ShowdownSummary"
        nextCursor:
          type: string
    ShowdownAnswer:
      type: object
      required:
        - isCorrect
        - timeMs
      properties:
        optionIndex:
          type: integer
          description: Absent when the question went unanswered.
        isCorrect:
          type: boolean
        timeMs:
          type: integer
    ShowdownQuestionResult:
      type: object
      required:
        - correctOptionIndex
        - explanation
        - ownAnswer
      properties:
        correctOptionIndex:
          type: integer
        explanation:
          type: string
        ownAnswer:
          $ref: "#/components/schemas/ShowdownAnswer"
        opponentAnswer:
          $ref: "#/components/schemas/ShowdownAnswer"
    ShowdownQuestion:
      type: object
      description: Has `remainingMs` while its timer runs, and `result` afterwards.
      required:
        - category
        - text
        - options
      properties:
        category:
          type: string
        text:
          type: string
        options:
          type: array
          items:
            type: string
        remainingMs:
          type: integer
        result:
          $ref: "#/components/schemas/ShowdownQuestionResult"
    ShowdownMatch:
      type: object
      required:
        - summary
        - locksAt
        - timeLimitMs
        - soloWinCorrectCount
        - questions
        - hasUnannouncedCoins
      properties:
        summary:
          $ref: "#/components/schemas/ShowdownSummary"
        locksAt:
          type: string
          format: date-time
        timeLimitMs:
          type: integer
        soloWinCorrectCount:
          type: integer
          description: The score that wins when no opponent answers.
        questions:
          type: array
          description: The questions that the user has started, and all of them once the match is decided.
          items:
            $ref: "#/components/schemas/ShowdownQuestion"
        hasUnannouncedCoins:
          type: boolean
    ShowdownMove:
      type: object
      required:
        - match
        - receipt
      properties:
        match:
          $ref: "#/components/schemas/ShowdownMatch"
        receipt:
          $ref: "#/components/schemas/PlayReceipt"
    ShowdownRecord:
      type: object
      required:
        - wonCount
        - lostCount
        - tiedCount
      properties:
        wonCount:
          type: integer
        lostCount:
          type: integer
        tiedCount:
          type: integer
    ShowdownLobby:
      type: object
      description: "`openMatch` is the match of today until it is decided. It then leads `recentResults`."
      required:
        - gameId
        - date
        - locksAt
        - challengers
        - recentResults
        - record
      properties:
        gameId:
          type: string
        date:
          type: string
          format: date
        locksAt:
          type: string
          format: date-time
        openMatch:
          $ref: "#/components/schemas/ShowdownSummary"
        challengers:
          type: array
          items:
            $ref: "#/components/schemas/UserSummary"
        recentResults:
          type: array
          items:
            $ref: "#/components/schemas/ShowdownSummary"
        record:
          $ref: "#/components/schemas/ShowdownRecord"
    ShowdownOpponent:
      type: object
      required:
        - user
        - isAvailable
      properties:
        user:
          $ref: "#/components/schemas/UserSummary"
        isAvailable:
          type: boolean
    ShowdownOpponentList:
      type: object
      required:
        - gameId
        - items
      properties:
        gameId:
          type: string
          description: Today's game.
        items:
          type: array
          items:
            $ref: "#/components/schemas/ShowdownOpponent"
    ShowState:
      type: string
      enum:
        - scheduled
        - live
        - ended
    ShowVideoUrl:
      type: string
      description: An HTTPS URL, or a path on this server.
      minLength: 1
      maxLength: 2000
      pattern: ^(https://|/)[^\s/]\S*$
    Show:
      type: object
      required:
        - id
        - title
        - description
        - startAt
        - state
        - chatChannelId
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        description:
          type: string
        host:
          $ref: "#/components/schemas/UserSummary"
        startAt:
          type: string
          format: date-time
          description: The actual start once the show has gone live.
        state:
          $ref: "#/components/schemas/ShowState"
        streamUrl:
          type: string
          description: Present while the show is live, and for those who manage it.
        replayUrl:
          type: string
        chatChannelId:
          type: string
    ShowListing:
      type: object
      required:
        - liveShows
        - upcomingShows
        - items
      properties:
        liveShows:
          type: array
          items:
            $ref: "#/components/schemas/Show"
        upcomingShows:
          type: array
          items:
            $ref: "#/components/schemas/Show"
        items:
          type: array
          description: Ended shows.
          items:
            $ref: "#/components/schemas/Show"
        nextCursor:
          type: string
    ShowInput:
      type: object
      additionalProperties: false
      required:
        - title
        - description
        - startAt
        - streamUrl
      properties:
        title:
          type: string
          minLength: 5
          maxLength: 120
        description:
          type: string
          maxLength: 300
        startAt:
          type: string
          format: date-time
          maxLength: 40
        streamUrl:
          $ref: "#/components/schemas/ShowVideoUrl"
    ShowReplayInput:
      type: object
      description: Without `replayUrl`, the replay is taken down.
      additionalProperties: false
      properties:
        replayUrl:
          $ref: "#/components/schemas/ShowVideoUrl"
    ChatMessageInput:
      type: object
      description: The payload of the Socket.IO `message` event that a client emits.
      additionalProperties: false
      required:
        - text
        - idempotencyKey
      properties:
        text:
          type: string
          minLength: 1
          maxLength: 300
        idempotencyKey:
          type: string
          maxLength: 100
          pattern: ^[A-Za-z0-9_-]+$
    ChatMessage:
      type: object
      required:
        - id
        - sequence
        - text
        - idempotencyKey
        - createdAt
      properties:
        id:
          type: string
          format: uuid
        sequence:
          type: integer
          description: Counts the show's messages from 1 in the order they were stored.
        author:
          $ref: "#/components/schemas/UserSummary"
        text:
          type: string
        idempotencyKey:
          type: string
          description: Lets the author match the message to its pending copy.
        createdAt:
          type: string
          format: date-time
    ChatMessagePage:
      type: object
      required:
        - items
        - removedMessageIds
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/ChatMessage"
        nextCursor:
          type: string
        removedMessageIds:
          type: array
          description: The newest removed messages, for a client that missed their `removed` events.
          items:
            type: string
            format: uuid
          x-go-name: RemovedMessageIDs
    SportId:
      type: string
      minLength: 1
      maxLength: 40
    Sport:
      type: object
      required:
        - id
        - name
        - season
      properties:
        id:
          type: string
        name:
          type: string
        season:
          type: string
    SportList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Sport"
    Roster:
      type: object
      required:
        - players
        - depthChart
      properties:
        players:
          type: array
          description: Ordered by jersey number.
          items:
            $ref: "#/components/schemas/RosterPlayer"
        depthChart:
          type: array
          items:
            $ref: "#/components/schemas/DepthChartPosition"
    RosterPlayer:
      type: object
      description: Text that the roster file left out is empty.
      required:
        - id
        - name
        - number
        - position
        - positionName
        - classYear
        - hometown
      properties:
        id:
          type: string
        name:
          type: string
        number:
          type: string
          description: Not unique, and "00" differs from "0".
        position:
          type: string
          example: WR
        positionName:
          type: string
          example: Wide Receiver
        classYear:
          type: string
        heightInches:
          type: integer
        weightPounds:
          type: integer
        hometown:
          type: string
    DepthChartPosition:
      type: object
      required:
        - unit
        - position
        - positionName
        - playerIds
      properties:
        unit:
          type: string
          description: A heading such as "Offense", or empty.
        position:
          type: string
        positionName:
          type: string
        playerIds:
          type: array
          description: The starter first.
          items:
            type: string
          x-go-name: PlayerIDs
    PlayerDetail:
      type: object
      required:
        - player
        - sportName
        - bio
        - onRoster
        - highlights
        - statTables
      properties:
        player:
          $ref: "#/components/schemas/RosterPlayer"
        sportName:
          type: string
        bio:
          type: string
        onRoster:
          type: boolean
        highlights:
          type: array
          description: Up to three figures from the last season of the first table.
          items:
            $ref: "#/components/schemas/PlayerHighlight"
        statTables:
          type: array
          description: One table a category, starting with that of the player's position.
          items:
            $ref: "#/components/schemas/PlayerStatTable"
    PlayerHighlight:
      type: object
      required:
        - label
        - value
      properties:
        label:
          type: string
        value:
          type: string
    PlayerStatTable:
      type: object
      required:
        - category
        - seasons
        - statistics
        - featuredStatisticId
      properties:
        category:
          type: string
          example: Receiving
        seasons:
          type: array
          description: Oldest first.
          items:
            type: string
        statistics:
          type: array
          items:
            $ref: "#/components/schemas/PlayerStatistic"
        featuredStatisticId:
          type: string
    PlayerStatistic:
      type: object
      required:
        - id
        - label
        - abbreviation
        - values
      properties:
        id:
          type: string
        label:
          type: string
        abbreviation:
          type: string
        values:
          type: array
          description: One for each of the table's seasons.
          items:
            $ref: "#/components/schemas/PlayerStatValue"
    PlayerStatValue:
      type: object
      required:
        - text
      properties:
        value:
          type: number
          format: double
          description: Absent when it was not recorded.
        text:
          type: string
          example: ".312"
    TicketListingState:
      type: string
      enum:
        - pending
        - approved
        - rejected
        - sold
        - expired
    TicketListingRevision:
      type: integer
      minimum: 1
      maximum: 1000000
      description: Increases with each edit. A review of any revision but the current one is a 409.
    TicketListing:
      type: object
      required:
        - section
        - quantity
        - faceValueNote
        - state
        - revision
      properties:
        section:
          type: string
        quantity:
          type: integer
        faceValueNote:
          type: string
        state:
          $ref: "#/components/schemas/TicketListingState"
        revision:
          $ref: "#/components/schemas/TicketListingRevision"
        rejectionReason:
          type: string
    TicketListingInput:
      type: object
      additionalProperties: false
      required:
        - gameId
        - section
        - quantity
        - faceValueNote
      properties:
        gameId:
          $ref: "#/components/schemas/GameId"
        section:
          type: string
          minLength: 1
          maxLength: 20
        quantity:
          type: integer
          minimum: 1
          maximum: 8
        faceValueNote:
          type: string
          minLength: 1
          maxLength: 80
        details:
          type: string
          maxLength: 500
          x-go-type-skip-optional-pointer: true
    TicketApprovalInput:
      type: object
      additionalProperties: false
      required:
        - revision
      properties:
        revision:
          $ref: "#/components/schemas/TicketListingRevision"
    TicketRejectionInput:
      type: object
      additionalProperties: false
      required:
        - revision
        - reason
      properties:
        revision:
          $ref: "#/components/schemas/TicketListingRevision"
        reason:
          type: string
          minLength: 1
          maxLength: 200
    PendingTicketListingPage:
      type: object
      required:
        - items
        - totalCount
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Thread"
        nextCursor:
          type: string
        totalCount:
          type: integer
    TicketGame:
      type: object
      required:
        - game
        - listingCount
      properties:
        game:
          $ref: "#/components/schemas/Game"
        listingCount:
          type: integer
    TicketGameList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/TicketGame"
    TriviaAnswerInput:
      type: object
      additionalProperties: false
      required:
        - questionIndex
        - optionIndex
      properties:
        questionIndex:
          type: integer
          minimum: 0
          maximum: 4
        optionIndex:
          type: integer
          minimum: 0
          maximum: 3
    TriviaResult:
      type: object
      required:
        - optionIndex
        - correctOptionIndex
        - explanation
        - correctPercent
        - voided
        - coinsAwarded
      properties:
        optionIndex:
          type: integer
        correctOptionIndex:
          type: integer
        explanation:
          type: string
        correctPercent:
          type: integer
        voided:
          type: boolean
          description: A voided question pays everyone who answered it.
        coinsAwarded:
          type: integer
    TriviaQuestion:
      type: object
      required:
        - category
        - text
        - options
      properties:
        category:
          type: string
        text:
          type: string
        options:
          type: array
          items:
            type: string
        result:
          $ref: "#/components/schemas/TriviaResult"
    TriviaStatistics:
      type: object
      required:
        - playedCount
        - correctPercent
        - perfectCount
      properties:
        playedCount:
          type: integer
        correctPercent:
          type: integer
        perfectCount:
          type: integer
    TriviaGame:
      type: object
      description: A question has `result` once answered, and the game has `statistics` once finished.
      required:
        - id
        - date
        - locksAt
        - questions
        - score
        - coinsAwarded
      properties:
        id:
          type: string
        date:
          type: string
          format: date
        locksAt:
          type: string
          format: date-time
        questions:
          type: array
          items:
            $ref: "#/components/schemas/TriviaQuestion"
        score:
          type: integer
        coinsAwarded:
          type: integer
        statistics:
          $ref: "#/components/schemas/TriviaStatistics"
    TriviaMove:
      type: object
      required:
        - game
        - receipt
      properties:
        game:
          $ref: "#/components/schemas/TriviaGame"
        receipt:
          $ref: "#/components/schemas/PlayReceipt"
    WordGuessInput:
      type: object
      additionalProperties: false
      required:
        - guess
      properties:
        guess:
          type: string
          minLength: 5
          maxLength: 5
          pattern: ^[A-Za-z]+$
    WordLetterState:
      type: string
      enum:
        - absent
        - present
        - correct
    WordGuess:
      type: object
      required:
        - word
        - states
      properties:
        word:
          type: string
          description: In upper case.
        states:
          type: array
          items:
            $ref: "#/components/schemas/WordLetterState"
    GuessStatistics:
      type: object
      description: A user's finished games of Word or of Name the Player.
      required:
        - playedCount
        - solvedCount
        - solvedPercent
        - distribution
      properties:
        playedCount:
          type: integer
        solvedCount:
          type: integer
        solvedPercent:
          type: integer
        distribution:
          type: array
          description: The number of games solved in one guess, in two, and so on.
          items:
            type: integer
    WordResult:
      type: object
      required:
        - solved
        - word
        - definition
        - coinsAwarded
        - statistics
      properties:
        solved:
          type: boolean
        word:
          type: string
        definition:
          type: string
        coinsAwarded:
          type: integer
        statistics:
          $ref: "#/components/schemas/GuessStatistics"
    WordGame:
      type: object
      description: The game has `result` once the user has finished it.
      required:
        - id
        - date
        - locksAt
        - guesses
      properties:
        id:
          type: string
        date:
          type: string
          format: date
        locksAt:
          type: string
          format: date-time
        guesses:
          type: array
          items:
            $ref: "#/components/schemas/WordGuess"
        result:
          $ref: "#/components/schemas/WordResult"
    WordMove:
      type: object
      required:
        - game
        - receipt
      properties:
        game:
          $ref: "#/components/schemas/WordGame"
        receipt:
          $ref: "#/components/schemas/PlayReceipt"
