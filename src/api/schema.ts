// Generated from server/openapi/ by `npm run generate`. Do not edit.
export interface paths {
    "/me": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getOwnProfile"];
        put?: never;
        post?: never;
        delete: operations["deleteOwnAccount"];
        options?: never;
        head?: never;
        patch: operations["updateOwnProfile"];
        trace?: never;
    };
    "/contact": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getContactDetails"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/arcade": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getArcadeOverview"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/arcade/statistics": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getArcadeStatistics"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/arcade/announcements/dismissals": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["dismissCoinAnnouncements"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/assistant": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getAssistantStatus"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/assistant/messages": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listAssistantExchanges"];
        put?: never;
        /** @description Answers 429 past the daily limit. Answers 503 when the model fails, which costs no question. */
        post: operations["askAssistant"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/history-notes/{noteId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getHistoryNote"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/catch-up": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Counts as activity. Returns headlines when the model is missing, fails or is over the caller's rate limit. */
        post: operations["createCatchUp"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/activity": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Reports that the app is in use. A gap of 30 minutes between reports separates two visits. */
        post: operations["reportActivity"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/email/request": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["requestEmailCode"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/email/verify": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["verifyEmailCode"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/apple": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["signInWithApple"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/refresh": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["refreshSession"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/sign-out": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["signOut"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/billing/transactions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["submitStoreTransaction"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/billing/app-store-notifications": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description The endpoint for App Store Server Notifications V2. The payload's signature authenticates it. */
        post: operations["receiveAppStoreNotification"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/subscription": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getSubscriptionStatus"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/coin-transactions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listCoinTransactions"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/boards": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listBoards"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/boards/{boardId}/threads": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listThreads"];
        put?: never;
        /** @description Only on a discussion board. Different text under a used Idempotency-Key is a 409. */
        post: operations["createThread"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/threads/{threadId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getThread"];
        /** @description For the author. Without `mediaIds`, the attachments stay as they are. */
        put: operations["updateThread"];
        post?: never;
        /** @description For the author. It also deletes a ticket listing. */
        delete: operations["deleteThread"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/threads/{threadId}/replies": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description A cursor marks a point between two replies. Without one, a page starts at an end of the thread. */
        get: operations["listReplies"];
        put?: never;
        /** @description Different text under a used Idempotency-Key is a 409. */
        post: operations["createReply"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/games/{gameId}/thread": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getGameThread"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/games/{gameId}/thread/replies": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Creates the game thread when the game has none. */
        post: operations["createGameReply"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/replies/{replyId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** @description For the author. */
        put: operations["updateReply"];
        post?: never;
        /** @description For the author. */
        delete: operations["deleteReply"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/posts/{postId}/reactions/{emoji}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** @description A post is a thread or a reply. */
        put: operations["addReaction"];
        post?: never;
        delete: operations["deleteReaction"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/arcade-content": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getArcadeContent"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/arcade-content/banks/{bank}/items": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listBankItems"];
        put?: never;
        post: operations["createBankItem"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/arcade-content/banks/{bank}/items/{itemId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** @description Games that have already drawn the item keep their copy of it. */
        put: operations["updateBankItem"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/arcade-content/banks/{bank}/items/{itemId}/retirement": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put: operations["setBankItemRetirement"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/arcade-content/trivia": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listRecentTrivia"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/arcade-content/trivia/{arcadeGameId}/voids": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["voidTriviaQuestion"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/follows": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listFollows"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/games/{gameId}/follow": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put: operations["followGame"];
        post?: never;
        delete: operations["unfollowGame"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/games/{gameId}/follow/activity-token": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put: operations["setActivityToken"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/game-day": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getGameDay"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/games": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listGames"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/games/{gameId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getGame"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/games/{gameId}/preview": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getGamePreview"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/games/{gameId}/override": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put: operations["overrideGame"];
        post?: never;
        delete: operations["releaseGame"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/healthz": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getLiveness"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/readyz": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getReadiness"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/home": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getHomeFeed"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/leaderboards/{period}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getLeaderboard"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/media": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * @description Photos: JPEG, PNG, WebP or GIF, up to 15 MB and 50 megapixels. Clips: MP4 or MOV, up to 100 MB and 60 seconds.
         *     The type is detected from the content. An upload that is not attached to a post within a day is deleted.
         */
        post: operations["uploadMedia"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/media/{mediaId}/{fileName}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description The target of a Media's `url` and `thumbnailUrl`. The signature replaces the access token. */
        get: operations["downloadMedia"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/fan-photos": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listFanPhotos"];
        put?: never;
        post: operations["addFanPhoto"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/fan-photos/{fanPhotoId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete: operations["deleteFanPhoto"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * @description Reports a thread, reply, chat message or fan photo that the user can see. Open reports from three users
         *     hide a thread. Repeating an open report returns it; repeating a reviewed one is a 409.
         */
        post: operations["createReport"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/moderation/counts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getModerationCounts"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/moderation/reports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listReportedContent"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/moderation/targets/{targetId}/approval": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["approveReportedContent"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/moderation/targets/{targetId}/removal": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["removeContent"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/moderation/mutes": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listMutedUsers"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/moderation/mutes/{userId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getMuteStatus"];
        /** @description Replaces any running mute. A moderator cannot be muted. */
        put: operations["muteUser"];
        post?: never;
        delete: operations["unmuteUser"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/moderation/blocked-terms": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listBlockedTerms"];
        put?: never;
        /** @description The term is stored in lower case, with its punctuation replaced by spaces. */
        post: operations["addBlockedTerm"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/moderation/blocked-terms/{term}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete: operations["removeBlockedTerm"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/moderation/actions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listModeratorActions"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/arcade/nameplayer": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getNamePlayerGame"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/arcade/nameplayer/{arcadeGameId}/guesses": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["guessPlayer"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/insider-items": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listInsiderItems"];
        put?: never;
        post: operations["createInsiderItem"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/insider-items/{itemId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getInsiderItem"];
        /** @description Replaces the content of the caller's own item. */
        put: operations["updateInsiderItem"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/insider-items/{itemId}/publication": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put: operations["republishInsiderItem"];
        post?: never;
        delete: operations["unpublishInsiderItem"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/insider-tags": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listInsiderTags"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/insider-desk": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listInsiderDeskItems"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/device": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put: operations["registerDevice"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/notification-settings": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getNotificationSettings"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/notification-settings/{topic}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put: operations["setNotificationTopic"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/arcade/pickem": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getPickem"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/arcade/pickem/weeks": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getPickemHistory"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/arcade/pickem/weeks/{weekStart}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getPickemWeek"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/arcade/pickem/{arcadeGameId}/pick": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put: operations["savePick"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/arcade/poll": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getPoll"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/arcade/poll/{arcadeGameId}/votes": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["castPollVote"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/arcade/predictions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listPredictions"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/arcade/predictions/{arcadeGameId}/answer": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put: operations["answerPrediction"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/managed-predictions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listManagedPredictions"];
        put?: never;
        post: operations["createPrediction"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/managed-predictions/{arcadeGameId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put: operations["updatePrediction"];
        post?: never;
        delete: operations["deletePrediction"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/managed-predictions/{arcadeGameId}/resolution": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put: operations["resolvePrediction"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/handles/{handle}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getHandleAvailability"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/users/{userId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getPublicProfile"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/blocked-users": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listBlockedUsers"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/blocked-users/{userId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put: operations["blockUser"];
        post?: never;
        delete: operations["unblockUser"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/prospects": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listProspects"];
        put?: never;
        post: operations["createProspect"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/prospects/{prospectId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getProspect"];
        put: operations["updateProspect"];
        post?: never;
        delete: operations["deleteProspect"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/rewards": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listRewards"];
        put?: never;
        post: operations["createReward"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/rewards/{rewardId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put: operations["updateReward"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/rewards/{rewardId}/retirement": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put: operations["retireReward"];
        post?: never;
        delete: operations["restoreReward"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/rewards/{rewardId}/redemptions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["redeemReward"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/redemptions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listOwnRedemptions"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/redemptions/{redemptionId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getOwnRedemption"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/redemptions/{redemptionId}/cancel": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["cancelRedemption"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/redemptions/{redemptionId}/approve": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["approveRedemption"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/redemptions/{redemptionId}/reject": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["rejectRedemption"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/redemptions/{redemptionId}/fulfill": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["fulfillRedemption"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/moderation/rewards": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listManagedRewards"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/moderation/redemptions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listRedemptionQueue"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/arcade/showdown": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getShowdownLobby"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/arcade/showdown/opponents": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["searchShowdownOpponents"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/arcade/showdown/matches": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listShowdownResults"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/arcade/showdown/matches/{arcadeGameId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getShowdownMatch"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/arcade/showdown/matches/{arcadeGameId}/quick-match": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["joinShowdownQuickMatch"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/arcade/showdown/matches/{arcadeGameId}/challenges": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["sendShowdownChallenge"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/arcade/showdown/matches/{arcadeGameId}/challenges/{userId}/accept": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["acceptShowdownChallenge"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/arcade/showdown/matches/{arcadeGameId}/challenges/{userId}/decline": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["declineShowdownChallenge"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/arcade/showdown/matches/{arcadeGameId}/timers": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["startShowdownQuestion"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/arcade/showdown/matches/{arcadeGameId}/answers": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["answerShowdownQuestion"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/shows": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listShows"];
        put?: never;
        post: operations["scheduleShow"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/managed-shows": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listManagedShows"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/shows/{showId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getShow"];
        put: operations["updateShow"];
        post?: never;
        delete: operations["cancelShow"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/shows/{showId}/start": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["startShow"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/shows/{showId}/end": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["endShow"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/shows/{showId}/replay": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put: operations["setShowReplay"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/shows/{showId}/messages": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description The `sequence` of any message is also a `cursor`, which selects the messages before it. */
        get: operations["listChatMessages"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/chat-messages/{messageId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete: operations["removeChatMessage"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listSports"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sports/{sportId}/roster": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getRoster"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/players/{playerId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getPlayer"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/ticket-listings": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listTicketListings"];
        put?: never;
        post: operations["createTicketListing"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/ticket-listings": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listOwnTicketListings"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/ticket-games": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listTicketGames"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/ticket-listings/{threadId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** @description For the seller. The listing needs approval again. */
        put: operations["updateTicketListing"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/ticket-listings/{threadId}/sale": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description For the seller of an approved listing. */
        post: operations["markTicketListingSold"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/pending-ticket-listings": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listPendingTicketListings"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/ticket-listings/{threadId}/approval": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["approveTicketListing"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/ticket-listings/{threadId}/rejection": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["rejectTicketListing"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/arcade/trivia": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getTrivia"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/arcade/trivia/{arcadeGameId}/answers": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["answerTriviaQuestion"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/arcade/word": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getWordGame"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/arcade/word/{arcadeGameId}/guesses": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Neither a repeated guess nor one refused with `unknown_word` uses up a try. */
        post: operations["guessWord"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        /** @description RFC 9457 problem details. */
        Problem: {
            title: string;
            status: number;
            code: components["schemas"]["ProblemCode"];
            detail: string;
        };
        /** @enum {string} */
        ProblemCode: "already_answered" | "already_created" | "already_in_showdown" | "already_posted" | "already_reported" | "apple_credential_invalid" | "assistant_unavailable" | "balance_negative" | "blocked_term" | "challenge_expired" | "clip_too_large" | "clip_too_long" | "code_expired" | "code_incorrect" | "content_duplicate" | "day_already_drawn" | "day_full" | "day_in_past" | "email_invalid" | "follow_limit_reached" | "forbidden" | "game_locked" | "game_not_followable" | "game_unavailable" | "handle_taken" | "insufficient_coins" | "internal_error" | "invalid_request" | "listing_changed" | "listing_game_unavailable" | "listing_sold" | "media_unavailable" | "media_unsupported" | "muted" | "not_found" | "not_reportable" | "onboarding_required" | "opponent_unavailable" | "options_duplicate" | "out_of_stock" | "own_prediction" | "own_redemption" | "payload_too_large" | "photo_too_large" | "prediction_changed" | "prediction_not_editable" | "premium_required" | "question_limit_reached" | "question_out_of_order" | "question_pending" | "rate_limited" | "redemption_limit_reached" | "redemption_state_changed" | "reports_closed" | "reward_price_changed" | "reward_retired" | "reward_stock_changed" | "service_unavailable" | "show_ended" | "show_not_ended" | "show_not_started" | "show_started" | "show_time_invalid" | "subscription_in_use" | "transaction_invalid" | "unauthenticated" | "unknown_word" | "unpublished_by_moderator" | "void_window_closed";
        ContactDetails: {
            /** @description Absent when the server has no contact address. */
            email?: string;
        };
        ArcadeGameId: string;
        /** @enum {string} */
        ArcadeGameKind: "trivia" | "word" | "nameplayer" | "poll" | "pickem" | "showdown" | "prediction";
        ArcadeTile: {
            /** @description The ID of a daily game, and otherwise the kind. */
            id: string;
            kind: components["schemas"]["ArcadeGameKind"];
            /**
             * @description `playable` means that the user has a move to make.
             * @enum {string}
             */
            state: "playable" | "done" | "unavailable";
            /** @description One line of progress, such as "2 of 6 picked". */
            detail: string;
            coinsEarned: number;
        };
        /** @description What one move changed. A repeated move changes nothing. */
        PlayReceipt: {
            coinsAwarded: number;
            streakBonusCoins: number;
            /** @description True for the first play of the day. */
            streakExtended: boolean;
            streakDays: number;
            balance: number;
        };
        Streak: {
            days: number;
            longestDays: number;
            playedToday: boolean;
            bonusCoins: number;
            bonusEarnedToday: boolean;
            /** @description The streak length that pays the next bonus. */
            nextBonusDay: number;
            /** @description The seven days of the current bonus cycle, which include today. */
            cycle: components["schemas"]["StreakDay"][];
        };
        StreakDay: {
            /** Format: date */
            date: string;
            played: boolean;
            isToday: boolean;
        };
        /** @description Coins from a settlement that the user has not been told about. */
        CoinAnnouncement: {
            gameId: string;
            kind: components["schemas"]["ArcadeGameKind"];
            title: string;
            amount: number;
        };
        AnnouncementDismissalInput: {
            gameIds: components["schemas"]["ArcadeGameId"][];
        };
        ArcadeOverview: {
            coins: number;
            streak: components["schemas"]["Streak"];
            games: components["schemas"]["ArcadeTile"][];
            /** Format: date-time */
            resetsAt: string;
            weeklyRank?: number;
            rewardsInReachCount: number;
            announcements: components["schemas"]["CoinAnnouncement"][];
        };
        ArcadeGameTotals: {
            kind: components["schemas"]["ArcadeGameKind"];
            playedCount: number;
            /** @description The games that earned coins. */
            paidCount: number;
            coins: number;
        };
        ArcadeStatistics: {
            /** Format: date */
            today: string;
            streak: components["schemas"]["Streak"];
            /** @description Oldest first. */
            playedDates: string[];
            games: components["schemas"]["ArcadeGameTotals"][];
            bestWeeklyFinish?: components["schemas"]["WeeklyFinish"];
        };
        AssistantQuestionInput: {
            text: string;
        };
        AssistantStatus: {
            dailyLimit: number;
            premiumDailyLimit: number;
            remainingCount: number;
            /** Format: date-time */
            resetsAt: string;
            suggestedQuestions: string[];
        };
        /** @enum {string} */
        AiMessageRole: "user" | "assistant";
        AiMessage: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            userId: string;
            role: components["schemas"]["AiMessageRole"];
            text: string;
            /** Format: date-time */
            createdAt: string;
        };
        /** @enum {string} */
        AssistantSourceKind: "schedule" | "weather" | "standings" | "rankings" | "roster" | "statistics" | "recruiting" | "news" | "history";
        /** @description Built from a retrieved record, never from the model's text. */
        AssistantSource: {
            kind: components["schemas"]["AssistantSourceKind"];
            label: string;
            /** @description A deep-link path without a leading slash. */
            path: string;
            /** Format: date */
            asOf: string;
        };
        AssistantExchange: {
            question: components["schemas"]["AiMessage"];
            answer: components["schemas"]["AiMessage"];
            sources: components["schemas"]["AssistantSource"][];
        };
        AssistantExchangePage: {
            items: components["schemas"]["AssistantExchange"][];
            nextCursor?: string;
        };
        HistoryNote: {
            /** Format: uuid */
            id: string;
            sportId?: string;
            title: string;
            text: string;
            /** Format: date */
            asOf: string;
        };
        /** @enum {string} */
        CatchUpBulletKind: "game" | "news" | "thread" | "recruiting" | "show";
        CatchUpBullet: {
            kind: components["schemas"]["CatchUpBulletKind"];
            text: string;
            sourceLabel: string;
            /** @description A deep-link path without a leading slash. */
            path: string;
            sportId?: string;
            /** @description The source needs a subscription that the caller lacks. */
            locked: boolean;
        };
        CatchUp: {
            /** Format: date-time */
            since: string;
            /** @description False when the bullets are the sources' own headlines. */
            isSummarized: boolean;
            bullets: components["schemas"]["CatchUpBullet"][];
        };
        EmailAddress: string;
        EmailInput: {
            email: components["schemas"]["EmailAddress"];
        };
        EmailCodeInput: {
            email: components["schemas"]["EmailAddress"];
            code: string;
        };
        AppleCredentialInput: {
            identityToken: string;
            authorizationCode: string;
            nonce: string;
        };
        RefreshTokenInput: {
            refreshToken: string;
        };
        Tokens: {
            accessToken: string;
            refreshToken: string;
        };
        StoreTransactionInput: {
            signedTransaction: string;
        };
        /** @description Apple defines this body, so properties that it adds later are ignored. */
        AppStoreNotification: {
            signedPayload: string;
        };
        /** @enum {string} */
        SubscriptionPeriod: "monthly" | "yearly";
        /**
         * @description `expiring` has auto-renewal turned off, and `gracePeriod` has a failed payment.
         * @enum {string}
         */
        SubscriptionState: "inactive" | "renewing" | "expiring" | "gracePeriod";
        SubscriptionStatus: {
            state: components["schemas"]["SubscriptionState"];
            period?: components["schemas"]["SubscriptionPeriod"];
        };
        /** @enum {string} */
        CoinReason: "trivia" | "word" | "poll" | "pickem" | "showdown" | "nameplayer" | "prediction" | "streak" | "redemption" | "refund";
        CoinTxn: {
            /** Format: uuid */
            id: string;
            amount: number;
            reason: components["schemas"]["CoinReason"];
            refId: string;
            /** @description What the coins were for, such as a reward name. May be empty. */
            description: string;
            /** Format: date-time */
            createdAt: string;
        };
        CoinTxnPage: {
            items: components["schemas"]["CoinTxn"][];
            nextCursor?: string;
        };
        /** @enum {string} */
        BoardKind: "discussion" | "games" | "tickets";
        Board: {
            id: string;
            name: string;
            description: string;
            kind: components["schemas"]["BoardKind"];
            premium: boolean;
            /** @description The viewer cannot read the board's threads. */
            locked: boolean;
            sportId?: string;
            latestThread?: components["schemas"]["BoardPreview"];
            /** @description The available listings of the ticket exchange. */
            listingCount?: number;
        };
        BoardPreview: {
            title: string;
            /** Format: date-time */
            lastActivityAt: string;
        };
        BoardList: {
            items: components["schemas"]["Board"][];
        };
        /** @enum {string} */
        ReactionEmoji: "thumbsUp" | "heart" | "fire" | "laugh" | "clap" | "angry";
        ReactionCount: {
            emoji: components["schemas"]["ReactionEmoji"];
            count: number;
            /** @description The count includes the viewer. */
            reacted: boolean;
        };
        Thread: {
            /** Format: uuid */
            id: string;
            boardId: string;
            boardName: string;
            kind: components["schemas"]["BoardKind"];
            author?: components["schemas"]["UserSummary"];
            title: string;
            body: string;
            media: components["schemas"]["Media"][];
            reactions: components["schemas"]["ReactionCount"][];
            replyCount: number;
            /** @description Reports have hidden the thread from everyone but moderators. */
            hidden: boolean;
            game?: components["schemas"]["Game"];
            listing?: components["schemas"]["TicketListing"];
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            editedAt?: string;
            /** Format: date-time */
            lastActivityAt: string;
        };
        ThreadPage: {
            items: components["schemas"]["Thread"][];
            nextCursor?: string;
        };
        ThreadInput: {
            title: string;
            body: string;
            mediaIds?: string[];
        };
        Reply: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            threadId: string;
            /** @description The cursor of the page that starts at this reply. */
            cursor: string;
            author?: components["schemas"]["UserSummary"];
            body: string;
            quote?: components["schemas"]["ReplyQuote"];
            reactions: components["schemas"]["ReactionCount"][];
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            editedAt?: string;
        };
        /** @description Holds only `replyId` when the quoted reply is deleted, removed or by a blocked user. */
        ReplyQuote: {
            /** Format: uuid */
            replyId: string;
            author?: components["schemas"]["UserSummary"];
            excerpt?: string;
        };
        ReplyPage: {
            items: components["schemas"]["Reply"][];
            nextCursor?: string;
            /** @description Pass it with `backward`. That page may be empty. */
            previousCursor?: string;
        };
        ReplyBody: string;
        ReplyInput: {
            body: components["schemas"]["ReplyBody"];
            /** Format: uuid */
            quotedReplyId?: string;
        };
        ReplyEditInput: {
            body: components["schemas"]["ReplyBody"];
        };
        GameThread: {
            /**
             * Format: uuid
             * @description Absent until the game has a thread.
             */
            threadId?: string;
            replyCount: number;
            /** @description Newest first. */
            latestReplies: components["schemas"]["Reply"][];
        };
        /** @enum {string} */
        BankName: "questions" | "words" | "polls";
        /** @enum {string} */
        BankFilter: "active" | "unused" | "scheduled" | "retired";
        BankOption: string;
        BankQuestionInput: {
            category: string;
            text: string;
            optionA: components["schemas"]["BankOption"];
            optionB: components["schemas"]["BankOption"];
            optionC: components["schemas"]["BankOption"];
            optionD: components["schemas"]["BankOption"];
            correctOptionIndex: number;
            explanation: string;
        };
        BankWordInput: {
            text: string;
            definition: string;
        };
        BankPollInput: {
            text: string;
            optionA: components["schemas"]["BankOption"];
            optionB: components["schemas"]["BankOption"];
            optionC?: string;
            optionD?: string;
        };
        /** @description Needs the one of `question`, `word` and `poll` that matches the bank. */
        BankItemInput: {
            question?: components["schemas"]["BankQuestionInput"];
            word?: components["schemas"]["BankWordInput"];
            poll?: components["schemas"]["BankPollInput"];
            /** Format: date */
            scheduledOn?: string;
        };
        BankItemRetirementInput: {
            isRetired: boolean;
        };
        BankItem: {
            /** Format: uuid */
            id: string;
            bank: components["schemas"]["BankName"];
            text: string;
            category?: string;
            options: string[];
            correctOptionIndex?: number;
            /** @description The explanation of a question or the definition of a word. */
            note?: string;
            /**
             * Format: date
             * @description Absent once that day is drawn or over.
             */
            scheduledOn?: string;
            /** Format: date */
            lastUsedOn?: string;
            isRetired: boolean;
        };
        BankItemPage: {
            items: components["schemas"]["BankItem"][];
            nextCursor?: string;
        };
        BankDay: {
            /** Format: date */
            date: string;
            isDrawn: boolean;
            canSchedule: boolean;
            /** @description Leaves out a game for which the bank has too few items. */
            items: components["schemas"]["BankItem"][];
        };
        BankOverview: {
            bank: components["schemas"]["BankName"];
            activeCount: number;
            unusedCount: number;
            /** @description The whole days that the unused items can fill. */
            unusedDayCount: number;
            days: components["schemas"]["BankDay"][];
        };
        ArcadeContentOverview: {
            banks: components["schemas"]["BankOverview"][];
        };
        TriviaVoidInput: {
            questionIndex: number;
        };
        RecentTriviaQuestion: {
            category: string;
            text: string;
            options: string[];
            correctOptionIndex: number;
            voided: boolean;
        };
        RecentTrivia: {
            id: string;
            /** Format: date */
            date: string;
            questions: components["schemas"]["RecentTriviaQuestion"][];
        };
        RecentTriviaList: {
            items: components["schemas"]["RecentTrivia"][];
        };
        /** @enum {string} */
        FollowState: "pending" | "active" | "ended";
        GameFollow: {
            /** Format: uuid */
            userId: string;
            gameId: string;
            state: components["schemas"]["FollowState"];
            /** @description The token of the Live Activity on the requesting device. */
            activityToken?: string;
            game: components["schemas"]["Game"];
        };
        GameFollowList: {
            items: components["schemas"]["GameFollow"][];
            /** @description The most follows that can be pending or active. */
            limit: number;
        };
        ActivityTokenInput: {
            token: components["schemas"]["PushToken"];
        };
        GameId: string;
        /** @enum {string} */
        GameStatus: "scheduled" | "live" | "final" | "postponed" | "canceled";
        /** @enum {string} */
        GameSide: "home" | "away";
        /** @description A school, with its rank and record in the sport at hand. */
        Team: {
            id: string;
            name: string;
            abbreviation: string;
            /** @description In the form #RRGGBB. */
            color: string;
            crestUrl?: string;
            isUniversity: boolean;
            /** @description In the latest AP poll, or the Coaches poll for a sport without one. */
            rank?: number;
            /** @example 5–1 */
            record?: string;
        };
        Game: {
            id: string;
            sportId: string;
            homeTeam: string;
            awayTeam: string;
            homeCrestUrl?: string;
            awayCrestUrl?: string;
            home: components["schemas"]["Team"];
            away: components["schemas"]["Team"];
            /**
             * Format: date-time
             * @description Noon in the home time zone while the time is TBA.
             */
            startAt: string;
            /**
             * Format: date
             * @description The day in the home time zone.
             */
            startDate: string;
            /** @description When true, show startDate and no time. */
            isTimeTba: boolean;
            venueName?: string;
            venueLat?: number;
            venueLon?: number;
            broadcast?: string;
            status: components["schemas"]["GameStatus"];
            homeScore: number;
            awayScore: number;
            /** @example 8:42 */
            clock?: string;
            /** @example Q3 */
            period?: string;
            down?: number;
            /** @description Present with down. Zero means goal to go. */
            distance?: number;
            possession?: components["schemas"]["GameSide"];
            involvesUniversity: boolean;
            /** @description Staff keep the score, and the feed is ignored. */
            isOverridden: boolean;
            /** @description Rises with every change. */
            revision: number;
            /** Format: date-time */
            updatedAt: string;
        };
        GamePage: {
            items: components["schemas"]["Game"][];
            nextCursor?: string;
        };
        /** @description The whole scoreboard. An omitted field is cleared. */
        GameStateInput: {
            status: components["schemas"]["GameStatus"];
            homeScore: number;
            awayScore: number;
            clock?: string;
            period?: string;
            down?: number;
            distance?: number;
            possession?: components["schemas"]["GameSide"];
        };
        GameDay: {
            /** @description The university's season and the next week of other teams' games, by start time. */
            games: components["schemas"]["Game"][];
            polls: components["schemas"]["RankingPoll"][];
        };
        /** @enum {string} */
        RankingPollId: "ap" | "coaches";
        RankingPoll: {
            poll: components["schemas"]["RankingPollId"];
            /** @description Zero is the preseason poll. */
            week: number;
            hasPreviousWeek: boolean;
            rankings: components["schemas"]["TeamRanking"][];
            /** Format: date-time */
            updatedAt: string;
        };
        TeamRanking: {
            rank: number;
            /** @description Absent for a team that was unranked. */
            previousRank?: number;
            team: components["schemas"]["Team"];
            record: string;
        };
        GamePreview: {
            /** @description By conference, leader first. */
            standings: components["schemas"]["TeamStanding"][];
            forecast?: components["schemas"]["GameForecast"];
        };
        TeamStanding: {
            conference: string;
            team: components["schemas"]["Team"];
            wins: number;
            losses: number;
            ties: number;
            confWins: number;
            confLosses: number;
            confTies: number;
            /** Format: date-time */
            updatedAt: string;
        };
        /** @enum {string} */
        WeatherCondition: "sunny" | "clear" | "partlyCloudy" | "cloudy" | "fog" | "windy" | "rain" | "storms" | "snow";
        GameForecast: {
            condition: components["schemas"]["WeatherCondition"];
            temperatureF: number;
            precipitationPercent?: number;
            windMph?: number;
            humidityPercent?: number;
            /** Format: date-time */
            updatedAt: string;
        };
        Health: {
            /** @enum {string} */
            status: "ok" | "degraded";
        };
        HomeFeed: {
            /** @description The university's live game, or else its next game, or else its last result. */
            game?: components["schemas"]["Game"];
            forecast?: components["schemas"]["GameForecast"];
            /** @description The live shows, or else the next one. */
            shows: components["schemas"]["Show"][];
            posts: components["schemas"]["InsiderItem"][];
            articles: components["schemas"]["InsiderItem"][];
        };
        /** @enum {string} */
        LeaderboardPeriod: "weekly" | "season" | "last-week";
        LeaderboardEntry: {
            rank: number;
            coins: number;
            user: components["schemas"]["UserSummary"];
        };
        OwnLeaderboardEntry: {
            /** @description Absent until the user has earned coins in the period. */
            rank?: number;
            coins: number;
            /** @description The coins needed to pass the fan one rank above. */
            coinsToPass?: number;
        };
        LeaderboardPage: {
            items: components["schemas"]["LeaderboardEntry"][];
            nextCursor?: string;
            currentUserEntry: components["schemas"]["OwnLeaderboardEntry"];
            /** Format: date */
            firstDay: string;
            /** Format: date */
            lastDay: string;
            /** Format: date-time */
            endsAt: string;
        };
        WeeklyFinish: {
            /** Format: date */
            weekStart: string;
            rank: number;
            coins: number;
        };
        /** @enum {string} */
        MediaKind: "photo" | "clip";
        /** @description An upload. Its URLs are signed, change once a day and stay valid for at least a day. */
        Media: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            ownerId: string;
            kind: components["schemas"]["MediaKind"];
            url: string;
            /** @description Present for a photo. */
            thumbnailUrl?: string;
            width: number;
            height: number;
            /** @description Present for a clip. */
            durationSec?: number;
        };
        FanPhoto: {
            /** Format: uuid */
            id: string;
            author: components["schemas"]["UserSummary"];
            media: components["schemas"]["Media"];
            caption: string;
            /** Format: date-time */
            createdAt: string;
        };
        FanPhotoInput: {
            /** Format: uuid */
            mediaId: string;
            caption: string;
        };
        FanPhotoPage: {
            items: components["schemas"]["FanPhoto"][];
            nextCursor?: string;
        };
        ReportInput: {
            /** Format: uuid */
            targetId: string;
            reason: string;
        };
        /** @enum {string} */
        ReportState: "open" | "actioned" | "dismissed";
        Report: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            targetId: string;
            /** Format: uuid */
            reporterId: string;
            reason: string;
            state: components["schemas"]["ReportState"];
        };
        /** @enum {string} */
        ReportTargetKind: "thread" | "listing" | "reply" | "chatMessage" | "fanPhoto";
        ReportSummary: {
            /** Format: uuid */
            id: string;
            reporter?: components["schemas"]["UserSummary"];
            reason: string;
        };
        ReportedContent: {
            /** Format: uuid */
            targetId: string;
            kind: components["schemas"]["ReportTargetKind"];
            author?: components["schemas"]["UserSummary"];
            /** Format: date-time */
            authorMutedUntil?: string;
            /** @description The name of the board, thread, show or gallery. */
            location: string;
            /** Format: uuid */
            threadId?: string;
            /** Format: uuid */
            showId?: string;
            title?: string;
            body: string;
            media: components["schemas"]["Media"][];
            isHidden: boolean;
            /** Format: date-time */
            createdAt: string;
            reportCount: number;
            /** @description The first five open reports. */
            reports: components["schemas"]["ReportSummary"][];
        };
        ReportedContentPage: {
            items: components["schemas"]["ReportedContent"][];
            nextCursor?: string;
        };
        ModerationCounts: {
            reportedContentCount: number;
            redemptionCount: number;
        };
        MuteInput: {
            durationHours: number;
        };
        MuteStatus: {
            /**
             * Format: date-time
             * @description Present while a mute is running.
             */
            mutedUntil?: string;
        };
        MutedUser: {
            user: components["schemas"]["UserSummary"];
            /** Format: date-time */
            mutedUntil: string;
        };
        MutedUserPage: {
            items: components["schemas"]["MutedUser"][];
            nextCursor?: string;
        };
        BlockedTermInput: {
            term: string;
        };
        BlockedTermList: {
            items: string[];
        };
        ModeratorAction: {
            /** Format: uuid */
            id: string;
            /** @description A verb and a noun, such as `approveListing`. */
            kind: string;
            moderator?: components["schemas"]["UserSummary"];
            targetUser?: components["schemas"]["UserSummary"];
            detail: string;
            /** Format: date-time */
            createdAt: string;
        };
        ModeratorActionPage: {
            items: components["schemas"]["ModeratorAction"][];
            nextCursor?: string;
        };
        NamePlayerGuessInput: {
            playerId: string;
        };
        NamePlayerClue: {
            label: string;
            /** @description Absent while the clue is locked. */
            value?: string;
        };
        NamePlayerCandidate: {
            id: string;
            name: string;
            sportName: string;
        };
        NamePlayerResult: {
            solved: boolean;
            player: components["schemas"]["NamePlayerCandidate"];
            coinsAwarded: number;
            statistics: components["schemas"]["GuessStatistics"];
        };
        /** @description The game has `result` once the user has finished it. */
        NamePlayerGame: {
            id: string;
            /** Format: date */
            date: string;
            /** Format: date-time */
            locksAt: string;
            clues: components["schemas"]["NamePlayerClue"][];
            /** @description Absent while a clue is locked. Empty for a player without one. */
            jerseyNumber?: string;
            /** @description The players that the user can still guess, by name, from the rosters as the game was drawn. */
            candidates: components["schemas"]["NamePlayerCandidate"][];
            wrongGuesses: components["schemas"]["NamePlayerCandidate"][];
            maxGuessCount: number;
            result?: components["schemas"]["NamePlayerResult"];
        };
        NamePlayerMove: {
            game: components["schemas"]["NamePlayerGame"];
            receipt: components["schemas"]["PlayReceipt"];
        };
        /** @enum {string} */
        InsiderItemKind: "post" | "article" | "podcast" | "video";
        /** @description Matched in any letter case. */
        InsiderTag: string;
        /**
         * @description The drawing of the sport that the app shows when there is no cover photo.
         * @enum {string}
         */
        CoverScene: "venue" | "ball" | "playbook" | "jersey";
        InsiderItem: {
            /** Format: uuid */
            id: string;
            kind: components["schemas"]["InsiderItemKind"];
            author?: components["schemas"]["UserSummary"];
            title: string;
            sportId: string;
            tag: string;
            premium: boolean;
            published: boolean;
            /** Format: date-time */
            publishedAt: string;
            coverScene: components["schemas"]["CoverScene"];
            /** @description A locked item has none of the following properties. */
            locked: boolean;
            /**
             * @description One paragraph per line. A line that starts with "## " is a heading, "> " a quote and "- " a list item.
             *     In a list of items, only the first 280 characters, as plain text.
             */
            body?: string;
            /** @description Present for an article. */
            readingMinutes?: number;
            cover?: components["schemas"]["Media"];
            /** @description An absolute URL or a path on the API's host. */
            mediaUrl?: string;
            durationSec?: number;
            /** Format: date-time */
            editedAt?: string;
        };
        /** @description A new item without a kind is a post. Only a podcast or video has a mediaUrl, and must have one. */
        InsiderItemInput: {
            kind?: components["schemas"]["InsiderItemKind"];
            title: string;
            body: string;
            sportId: components["schemas"]["SportId"];
            tag: components["schemas"]["InsiderTag"];
            premium: boolean;
            coverScene?: components["schemas"]["CoverScene"];
            /** Format: uuid */
            coverMediaId?: string;
            mediaUrl?: string;
            durationSec?: number;
        };
        InsiderItemPage: {
            items: components["schemas"]["InsiderItem"][];
            nextCursor?: string;
        };
        InsiderTagList: {
            items: string[];
        };
        PushToken: string;
        DeviceInput: {
            deviceToken: components["schemas"]["PushToken"];
            pushToStartToken?: components["schemas"]["PushToken"];
        };
        /** @enum {string} */
        NotificationTopic: "scores" | "insider" | "shows" | "replies" | "arcade" | "rewards";
        NotificationSettings: {
            disabledTopics: components["schemas"]["NotificationTopic"][];
        };
        NotificationTopicInput: {
            isEnabled: boolean;
        };
        PickemPickInput: {
            teamId: string;
        };
        PickemPick: {
            teamId: string;
            outcome: components["schemas"]["PickOutcome"];
            coinsAwarded: number;
        };
        /** @enum {string} */
        PickOutcome: "pending" | "correct" | "wrong" | "void";
        /** @description Totals of picks or predictions. Pending and void ones are neither correct nor wrong. */
        PickRecord: {
            pickCount: number;
            correctCount: number;
            wrongCount: number;
            coins: number;
        };
        /** @description How all fans picked. It is absent before the lock, and when nobody picked. */
        PickemCrowd: {
            pickCount: number;
            homePercent: number;
            awayPercent: number;
        };
        /** @enum {string} */
        PickemMatchupState: "open" | "locked" | "decided" | "void";
        PickemMatchup: {
            id: string;
            game: components["schemas"]["Game"];
            state: components["schemas"]["PickemMatchupState"];
            /** Format: date-time */
            locksAt: string;
            pick?: components["schemas"]["PickemPick"];
            crowd?: components["schemas"]["PickemCrowd"];
        };
        PickemWeek: {
            /** Format: date */
            weekStart: string;
            /** Format: date-time */
            endsAt: string;
            /** @description In order of start time. */
            matchups: components["schemas"]["PickemMatchup"][];
            record: components["schemas"]["PickRecord"];
            seasonRecord: components["schemas"]["PickRecord"];
        };
        PickemWeekSummary: {
            /** Format: date */
            weekStart: string;
            record: components["schemas"]["PickRecord"];
        };
        PickemHistory: {
            seasonRecord: components["schemas"]["PickRecord"];
            /** @description The weeks in which the user picked, newest first. */
            weeks: components["schemas"]["PickemWeekSummary"][];
        };
        PickemMove: {
            pick: components["schemas"]["PickemPick"];
            receipt: components["schemas"]["PlayReceipt"];
        };
        PollVoteInput: {
            optionIndex: number;
        };
        PollResult: {
            optionIndex: number;
            voteCount: number;
            /** @description One per option. */
            percents: number[];
            coinsAwarded: number;
        };
        /** @description `result` is present once the user has voted. */
        PollGame: {
            id: string;
            /** Format: date */
            date: string;
            /** Format: date-time */
            locksAt: string;
            question: string;
            options: string[];
            result?: components["schemas"]["PollResult"];
        };
        PollMove: {
            game: components["schemas"]["PollGame"];
            receipt: components["schemas"]["PlayReceipt"];
        };
        PredictionInput: {
            sportId: components["schemas"]["SportId"];
            question: string;
            options: components["schemas"]["PredictionLabelInput"][];
            /** Format: date-time */
            locksAt: string;
        };
        PredictionLabelInput: {
            label: string;
        };
        PredictionOptionInput: {
            optionIndex: number;
            /** @description The revision of the prediction that the user saw. */
            revision: number;
        };
        /** @enum {string} */
        PredictionState: "open" | "locked" | "resolved";
        PredictionAnswer: {
            optionIndex: number;
            coinsAwarded: number;
        };
        /** @description How all fans answered. It is absent before the lock, and when nobody answered. */
        PredictionCrowd: {
            answerCount: number;
            percents: number[];
        };
        Prediction: {
            id: string;
            /** @description Rises with each edit. */
            revision: number;
            sportId: string;
            question: string;
            options: string[];
            state: components["schemas"]["PredictionState"];
            /** Format: date-time */
            locksAt: string;
            correctOptionIndex?: number;
            answer?: components["schemas"]["PredictionAnswer"];
            crowd?: components["schemas"]["PredictionCrowd"];
        };
        PredictionList: {
            /** @description In order of lock time. */
            items: components["schemas"]["Prediction"][];
            record: components["schemas"]["PickRecord"];
        };
        PredictionMove: {
            answer: components["schemas"]["PredictionAnswer"];
            record: components["schemas"]["PickRecord"];
            receipt: components["schemas"]["PlayReceipt"];
        };
        ManagedPrediction: {
            prediction: components["schemas"]["Prediction"];
            /** @description It can be five seconds old. isEditable is current. */
            answerCount: number;
            isEditable: boolean;
        };
        ManagedPredictionList: {
            items: components["schemas"]["ManagedPrediction"][];
        };
        Handle: string;
        /** @enum {string} */
        Role: "fan" | "insider" | "moderator";
        /** @enum {string} */
        FlairId: "student" | "alum" | "lifer" | "seasonTickets" | "parent" | "faculty" | "tailgater" | "roadCrew" | "newFan";
        /** @enum {string} */
        FrameId: "gold" | "cardinal" | "ice";
        /** @enum {string} */
        ThemeId: "blackout" | "whiteout" | "midnight" | "vintage";
        /** @enum {string} */
        IconId: "classic" | "homeWhite" | "garnet" | "gold" | "nightGame" | "turf";
        Profile: {
            /** Format: uuid */
            id: string;
            /** @description Absent until onboarding is complete. */
            handle?: string;
            role: components["schemas"]["Role"];
            flairId?: components["schemas"]["FlairId"];
            frameId?: components["schemas"]["FrameId"];
            themeId: components["schemas"]["ThemeId"];
            iconId: components["schemas"]["IconId"];
            isPremium: boolean;
            /** Format: date-time */
            premiumUntil?: string;
            coins: number;
            /** @description Zero when the last play was before yesterday. */
            streakDays: number;
            /** Format: date */
            lastPlayDate?: string;
            favoriteSportIds: string[];
            /**
             * Format: date-time
             * @description Present while a mute is running.
             */
            mutedUntil?: string;
            /** Format: date-time */
            createdAt: string;
        };
        ProfileInput: {
            handle?: components["schemas"]["Handle"];
            flairId?: components["schemas"]["FlairId"] | null;
            frameId?: components["schemas"]["FrameId"] | null;
            themeId?: components["schemas"]["ThemeId"];
            iconId?: components["schemas"]["IconId"];
            favoriteSportIds?: components["schemas"]["SportId"][];
        };
        HandleAvailability: {
            available: boolean;
        };
        /** @description What other fans see of a user. Where it is optional, its absence means a deleted user. */
        UserSummary: {
            /** Format: uuid */
            id: string;
            handle: string;
            role: components["schemas"]["Role"];
            flairId?: components["schemas"]["FlairId"];
            frameId?: components["schemas"]["FrameId"];
        };
        PublicProfile: {
            user: components["schemas"]["UserSummary"];
            streakDays: number;
            longestStreakDays: number;
            favoriteSportIds: string[];
            /** Format: date-time */
            createdAt: string;
            /** @description Whether the signed-in user has blocked this user. */
            isBlocked: boolean;
        };
        UserSummaryPage: {
            items: components["schemas"]["UserSummary"][];
            nextCursor?: string;
        };
        /** @enum {string} */
        ProspectStatus: "target" | "offered" | "visited" | "committed" | "signed" | "elsewhere";
        Prospect: {
            /** Format: uuid */
            id: string;
            sportId: string;
            name: string;
            position: string;
            /** @description Zero means unrated. */
            stars: number;
            status: components["schemas"]["ProspectStatus"];
            /** @description The year of enrollment. */
            classYear: number;
            isTransfer: boolean;
            school: string;
            hometown: string;
            /** @description Absent unless the viewer reads premium content. */
            notes?: string;
            /** @description There are notes that the viewer cannot read. */
            notesLocked: boolean;
            /** Format: date-time */
            updatedAt: string;
        };
        ProspectInput: {
            sportId: components["schemas"]["SportId"];
            name: string;
            position: string;
            stars: number;
            status: components["schemas"]["ProspectStatus"];
            classYear: number;
            isTransfer: boolean;
            school: string;
            hometown: string;
            notes: string;
        };
        ProspectPage: {
            items: components["schemas"]["Prospect"][];
            nextCursor?: string;
            summary: components["schemas"]["RecruitingSummary"];
        };
        /** @description Totals for the requested sport, whatever the status filter. */
        RecruitingSummary: {
            /** @description Committed or signed. */
            commitCount: number;
            /** @description Targeted, offered or visited. */
            openCount: number;
            /**
             * Format: double
             * @description Absent without a rated commit.
             */
            averageCommitStars?: number;
        };
        /** @enum {string} */
        RewardArtId: "gift" | "sticker" | "microphone" | "cap" | "hoodie" | "shirt" | "ticket" | "pennant" | "football" | "popcorn" | "poster" | "trophy";
        RewardName: string;
        RewardDescription: string;
        RewardInstructions: string;
        RewardCost: number;
        RewardStock: number;
        RewardPerFanLimit: number;
        Reward: {
            /** Format: uuid */
            id: string;
            name: string;
            description: string;
            /** @description How the reward is picked up or delivered. */
            instructions: string;
            artId: components["schemas"]["RewardArtId"];
            costCoins: number;
            stock: number;
            perFanLimit?: number;
            /** @description Whether the signed-in user has reached `perFanLimit`. */
            isLimitReached: boolean;
            isRetired: boolean;
        };
        RewardList: {
            items: components["schemas"]["Reward"][];
        };
        RewardInput: {
            name: components["schemas"]["RewardName"];
            description: components["schemas"]["RewardDescription"];
            instructions: components["schemas"]["RewardInstructions"];
            costCoins: components["schemas"]["RewardCost"];
            stock: components["schemas"]["RewardStock"];
            artId?: components["schemas"]["RewardArtId"];
            perFanLimit?: components["schemas"]["RewardPerFanLimit"];
        };
        /** @description Without `perFanLimit` the reward has no limit. Without `stockUpdate` its stock is unchanged. */
        RewardUpdateInput: {
            name: components["schemas"]["RewardName"];
            description: components["schemas"]["RewardDescription"];
            instructions: components["schemas"]["RewardInstructions"];
            costCoins: components["schemas"]["RewardCost"];
            stockUpdate?: components["schemas"]["RewardStockInput"];
            artId: components["schemas"]["RewardArtId"];
            perFanLimit?: components["schemas"]["RewardPerFanLimit"];
        };
        /** @description Sets the stock only while it still equals `expectedStock`. */
        RewardStockInput: {
            expectedStock: number;
            stock: components["schemas"]["RewardStock"];
        };
        /** @enum {string} */
        RedemptionState: "requested" | "approved" | "fulfilled" | "rejected" | "canceled";
        Redemption: {
            /** Format: uuid */
            id: string;
            /**
             * Format: uuid
             * @description Absent once the account is deleted.
             */
            userId?: string;
            /** Format: uuid */
            rewardId: string;
            /** @description The name at the time of the request. */
            rewardName: string;
            artId: components["schemas"]["RewardArtId"];
            instructions: string;
            /** @description The price at the time of the request. */
            costCoins: number;
            state: components["schemas"]["RedemptionState"];
            /** @description Present from approval on. */
            claimCode?: string;
            /** @description The approval's note or the rejection's reason. May be empty. */
            moderatorNote: string;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            approvedAt?: string;
            /**
             * Format: date-time
             * @description When it was fulfilled, rejected or canceled.
             */
            closedAt?: string;
        };
        RedemptionPage: {
            items: components["schemas"]["Redemption"][];
            nextCursor?: string;
        };
        RedemptionInput: {
            expectedCostCoins: components["schemas"]["RewardCost"];
        };
        RedemptionApprovalInput: {
            note?: string;
        };
        RedemptionRejectionInput: {
            reason: string;
        };
        RedemptionRequester: {
            user: components["schemas"]["UserSummary"];
            /** Format: date-time */
            accountCreatedAt: string;
            coins: number;
            /** @description Awards and corrections of the last seven days. */
            recentEarnedCoins: number;
        };
        /** @description Has no `requester` once the account is deleted. */
        RedemptionQueueItem: {
            redemption: components["schemas"]["Redemption"];
            requester?: components["schemas"]["RedemptionRequester"];
        };
        RedemptionQueuePage: {
            items: components["schemas"]["RedemptionQueueItem"][];
            nextCursor?: string;
        };
        ShowdownChallengeInput: {
            handle: components["schemas"]["Handle"];
        };
        ShowdownTimerInput: {
            questionIndex: number;
        };
        ShowdownAnswerInput: {
            questionIndex: number;
            /** @description Omitted to report a timeout. */
            optionIndex?: number;
        };
        /** @enum {string} */
        ShowdownOutcome: "won" | "lost" | "tied";
        /** @enum {string} */
        ShowdownPairing: "queued" | "challenging" | "paired";
        ShowdownScore: {
            correctCount: number;
            timeMs: number;
        };
        /**
         * @description `opponent` is the paired or the challenged fan. `outcome` is present once the match is decided,
         *     and `opponentScore` only then, if an opponent answered.
         */
        ShowdownSummary: {
            gameId: string;
            /** Format: date */
            date: string;
            pairing: components["schemas"]["ShowdownPairing"];
            opponent?: components["schemas"]["UserSummary"];
            questionCount: number;
            /** @description The questions that the user answered or ran out of time on. */
            completedCount: number;
            ownScore: components["schemas"]["ShowdownScore"];
            opponentScore?: components["schemas"]["ShowdownScore"];
            outcome?: components["schemas"]["ShowdownOutcome"];
            coinsAwarded: number;
        };
        ShowdownSummaryPage: {
            items: components["schemas"]["ShowdownSummary"][];
            nextCursor?: string;
        };
        ShowdownAnswer: {
            /** @description Absent when the question went unanswered. */
            optionIndex?: number;
            isCorrect: boolean;
            timeMs: number;
        };
        ShowdownQuestionResult: {
            correctOptionIndex: number;
            explanation: string;
            ownAnswer: components["schemas"]["ShowdownAnswer"];
            opponentAnswer?: components["schemas"]["ShowdownAnswer"];
        };
        /** @description Has `remainingMs` while its timer runs, and `result` afterwards. */
        ShowdownQuestion: {
            category: string;
            text: string;
            options: string[];
            remainingMs?: number;
            result?: components["schemas"]["ShowdownQuestionResult"];
        };
        ShowdownMatch: {
            summary: components["schemas"]["ShowdownSummary"];
            /** Format: date-time */
            locksAt: string;
            timeLimitMs: number;
            /** @description The score that wins when no opponent answers. */
            soloWinCorrectCount: number;
            /** @description The questions that the user has started, and all of them once the match is decided. */
            questions: components["schemas"]["ShowdownQuestion"][];
            hasUnannouncedCoins: boolean;
        };
        ShowdownMove: {
            match: components["schemas"]["ShowdownMatch"];
            receipt: components["schemas"]["PlayReceipt"];
        };
        ShowdownRecord: {
            wonCount: number;
            lostCount: number;
            tiedCount: number;
        };
        /** @description `openMatch` is the match of today until it is decided. It then leads `recentResults`. */
        ShowdownLobby: {
            gameId: string;
            /** Format: date */
            date: string;
            /** Format: date-time */
            locksAt: string;
            openMatch?: components["schemas"]["ShowdownSummary"];
            challengers: components["schemas"]["UserSummary"][];
            recentResults: components["schemas"]["ShowdownSummary"][];
            record: components["schemas"]["ShowdownRecord"];
        };
        ShowdownOpponent: {
            user: components["schemas"]["UserSummary"];
            isAvailable: boolean;
        };
        ShowdownOpponentList: {
            /** @description Today's game. */
            gameId: string;
            items: components["schemas"]["ShowdownOpponent"][];
        };
        /** @enum {string} */
        ShowState: "scheduled" | "live" | "ended";
        /** @description An HTTPS URL, or a path on this server. */
        ShowVideoUrl: string;
        Show: {
            /** Format: uuid */
            id: string;
            title: string;
            description: string;
            host?: components["schemas"]["UserSummary"];
            /**
             * Format: date-time
             * @description The actual start once the show has gone live.
             */
            startAt: string;
            state: components["schemas"]["ShowState"];
            /** @description Present while the show is live, and for those who manage it. */
            streamUrl?: string;
            replayUrl?: string;
            chatChannelId: string;
        };
        ShowListing: {
            liveShows: components["schemas"]["Show"][];
            upcomingShows: components["schemas"]["Show"][];
            /** @description Ended shows. */
            items: components["schemas"]["Show"][];
            nextCursor?: string;
        };
        ShowInput: {
            title: string;
            description: string;
            /** Format: date-time */
            startAt: string;
            streamUrl: components["schemas"]["ShowVideoUrl"];
        };
        /** @description Without `replayUrl`, the replay is taken down. */
        ShowReplayInput: {
            replayUrl?: components["schemas"]["ShowVideoUrl"];
        };
        /** @description The payload of the Socket.IO `message` event that a client emits. */
        ChatMessageInput: {
            text: string;
            idempotencyKey: string;
        };
        ChatMessage: {
            /** Format: uuid */
            id: string;
            /** @description Counts the show's messages from 1 in the order they were stored. */
            sequence: number;
            author?: components["schemas"]["UserSummary"];
            text: string;
            /** @description Lets the author match the message to its pending copy. */
            idempotencyKey: string;
            /** Format: date-time */
            createdAt: string;
        };
        ChatMessagePage: {
            items: components["schemas"]["ChatMessage"][];
            nextCursor?: string;
            /** @description The newest removed messages, for a client that missed their `removed` events. */
            removedMessageIds: string[];
        };
        SportId: string;
        Sport: {
            id: string;
            name: string;
            season: string;
        };
        SportList: {
            items: components["schemas"]["Sport"][];
        };
        Roster: {
            /** @description Ordered by jersey number. */
            players: components["schemas"]["RosterPlayer"][];
            depthChart: components["schemas"]["DepthChartPosition"][];
        };
        /** @description Text that the roster file left out is empty. */
        RosterPlayer: {
            id: string;
            name: string;
            /** @description Not unique, and "00" differs from "0". */
            number: string;
            /** @example WR */
            position: string;
            /** @example Wide Receiver */
            positionName: string;
            classYear: string;
            heightInches?: number;
            weightPounds?: number;
            hometown: string;
        };
        DepthChartPosition: {
            /** @description A heading such as "Offense", or empty. */
            unit: string;
            position: string;
            positionName: string;
            /** @description The starter first. */
            playerIds: string[];
        };
        PlayerDetail: {
            player: components["schemas"]["RosterPlayer"];
            sportName: string;
            bio: string;
            onRoster: boolean;
            /** @description Up to three figures from the last season of the first table. */
            highlights: components["schemas"]["PlayerHighlight"][];
            /** @description One table a category, starting with that of the player's position. */
            statTables: components["schemas"]["PlayerStatTable"][];
        };
        PlayerHighlight: {
            label: string;
            value: string;
        };
        PlayerStatTable: {
            /** @example Receiving */
            category: string;
            /** @description Oldest first. */
            seasons: string[];
            statistics: components["schemas"]["PlayerStatistic"][];
            featuredStatisticId: string;
        };
        PlayerStatistic: {
            id: string;
            label: string;
            abbreviation: string;
            /** @description One for each of the table's seasons. */
            values: components["schemas"]["PlayerStatValue"][];
        };
        PlayerStatValue: {
            /**
             * Format: double
             * @description Absent when it was not recorded.
             */
            value?: number;
            /** @example .312 */
            text: string;
        };
        /** @enum {string} */
        TicketListingState: "pending" | "approved" | "rejected" | "sold" | "expired";
        /** @description Increases with each edit. A review of any revision but the current one is a 409. */
        TicketListingRevision: number;
        TicketListing: {
            section: string;
            quantity: number;
            faceValueNote: string;
            state: components["schemas"]["TicketListingState"];
            revision: components["schemas"]["TicketListingRevision"];
            rejectionReason?: string;
        };
        TicketListingInput: {
            gameId: components["schemas"]["GameId"];
            section: string;
            quantity: number;
            faceValueNote: string;
            details?: string;
        };
        TicketApprovalInput: {
            revision: components["schemas"]["TicketListingRevision"];
        };
        TicketRejectionInput: {
            revision: components["schemas"]["TicketListingRevision"];
            reason: string;
        };
        PendingTicketListingPage: {
            items: components["schemas"]["Thread"][];
            nextCursor?: string;
            totalCount: number;
        };
        TicketGame: {
            game: components["schemas"]["Game"];
            listingCount: number;
        };
        TicketGameList: {
            items: components["schemas"]["TicketGame"][];
        };
        TriviaAnswerInput: {
            questionIndex: number;
            optionIndex: number;
        };
        TriviaResult: {
            optionIndex: number;
            correctOptionIndex: number;
            explanation: string;
            correctPercent: number;
            /** @description A voided question pays everyone who answered it. */
            voided: boolean;
            coinsAwarded: number;
        };
        TriviaQuestion: {
            category: string;
            text: string;
            options: string[];
            result?: components["schemas"]["TriviaResult"];
        };
        TriviaStatistics: {
            playedCount: number;
            correctPercent: number;
            perfectCount: number;
        };
        /** @description A question has `result` once answered, and the game has `statistics` once finished. */
        TriviaGame: {
            id: string;
            /** Format: date */
            date: string;
            /** Format: date-time */
            locksAt: string;
            questions: components["schemas"]["TriviaQuestion"][];
            score: number;
            coinsAwarded: number;
            statistics?: components["schemas"]["TriviaStatistics"];
        };
        TriviaMove: {
            game: components["schemas"]["TriviaGame"];
            receipt: components["schemas"]["PlayReceipt"];
        };
        WordGuessInput: {
            guess: string;
        };
        /** @enum {string} */
        WordLetterState: "absent" | "present" | "correct";
        WordGuess: {
            /** @description In upper case. */
            word: string;
            states: components["schemas"]["WordLetterState"][];
        };
        /** @description A user's finished games of Word or of Name the Player. */
        GuessStatistics: {
            playedCount: number;
            solvedCount: number;
            solvedPercent: number;
            /** @description The number of games solved in one guess, in two, and so on. */
            distribution: number[];
        };
        WordResult: {
            solved: boolean;
            word: string;
            definition: string;
            coinsAwarded: number;
            statistics: components["schemas"]["GuessStatistics"];
        };
        /** @description The game has `result` once the user has finished it. */
        WordGame: {
            id: string;
            /** Format: date */
            date: string;
            /** Format: date-time */
            locksAt: string;
            guesses: components["schemas"]["WordGuess"][];
            result?: components["schemas"]["WordResult"];
        };
        WordMove: {
            game: components["schemas"]["WordGame"];
            receipt: components["schemas"]["PlayReceipt"];
        };
    };
    responses: {
        /** @description The request failed. */
        ProblemResponse: {
            headers: {
                [name: string]: unknown;
            };
            content: {
                "application/problem+json": components["schemas"]["Problem"];
            };
        };
    };
    parameters: {
        /** @description The `nextCursor` of the previous page. */
        Cursor: string;
        /** @description The page size. When omitted it is 50, unless the response names another default. */
        Limit: number;
        /** @description A repeated request with the same key returns the first result. */
        IdempotencyKey: string;
    };
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type Problem = components['schemas']['Problem'];
export type ProblemCode = components['schemas']['ProblemCode'];
export type ContactDetails = components['schemas']['ContactDetails'];
export type ArcadeGameId = components['schemas']['ArcadeGameId'];
export type ArcadeGameKind = components['schemas']['ArcadeGameKind'];
export type ArcadeTile = components['schemas']['ArcadeTile'];
export type PlayReceipt = components['schemas']['PlayReceipt'];
export type Streak = components['schemas']['Streak'];
export type StreakDay = components['schemas']['StreakDay'];
export type CoinAnnouncement = components['schemas']['CoinAnnouncement'];
export type AnnouncementDismissalInput = components['schemas']['AnnouncementDismissalInput'];
export type ArcadeOverview = components['schemas']['ArcadeOverview'];
export type ArcadeGameTotals = components['schemas']['ArcadeGameTotals'];
export type ArcadeStatistics = components['schemas']['ArcadeStatistics'];
export type AssistantQuestionInput = components['schemas']['AssistantQuestionInput'];
export type AssistantStatus = components['schemas']['AssistantStatus'];
export type AiMessageRole = components['schemas']['AiMessageRole'];
export type AiMessage = components['schemas']['AiMessage'];
export type AssistantSourceKind = components['schemas']['AssistantSourceKind'];
export type AssistantSource = components['schemas']['AssistantSource'];
export type AssistantExchange = components['schemas']['AssistantExchange'];
export type AssistantExchangePage = components['schemas']['AssistantExchangePage'];
export type HistoryNote = components['schemas']['HistoryNote'];
export type CatchUpBulletKind = components['schemas']['CatchUpBulletKind'];
export type CatchUpBullet = components['schemas']['CatchUpBullet'];
export type CatchUp = components['schemas']['CatchUp'];
export type EmailAddress = components['schemas']['EmailAddress'];
export type EmailInput = components['schemas']['EmailInput'];
export type EmailCodeInput = components['schemas']['EmailCodeInput'];
export type AppleCredentialInput = components['schemas']['AppleCredentialInput'];
export type RefreshTokenInput = components['schemas']['RefreshTokenInput'];
export type Tokens = components['schemas']['Tokens'];
export type StoreTransactionInput = components['schemas']['StoreTransactionInput'];
export type AppStoreNotification = components['schemas']['AppStoreNotification'];
export type SubscriptionPeriod = components['schemas']['SubscriptionPeriod'];
export type SubscriptionState = components['schemas']['SubscriptionState'];
export type SubscriptionStatus = components['schemas']['SubscriptionStatus'];
export type CoinReason = components['schemas']['CoinReason'];
export type CoinTxn = components['schemas']['CoinTxn'];
export type CoinTxnPage = components['schemas']['CoinTxnPage'];
export type BoardKind = components['schemas']['BoardKind'];
export type Board = components['schemas']['Board'];
export type BoardPreview = components['schemas']['BoardPreview'];
export type BoardList = components['schemas']['BoardList'];
export type ReactionEmoji = components['schemas']['ReactionEmoji'];
export type ReactionCount = components['schemas']['ReactionCount'];
export type Thread = components['schemas']['Thread'];
export type ThreadPage = components['schemas']['ThreadPage'];
export type ThreadInput = components['schemas']['ThreadInput'];
export type Reply = components['schemas']['Reply'];
export type ReplyQuote = components['schemas']['ReplyQuote'];
export type ReplyPage = components['schemas']['ReplyPage'];
export type ReplyBody = components['schemas']['ReplyBody'];
export type ReplyInput = components['schemas']['ReplyInput'];
export type ReplyEditInput = components['schemas']['ReplyEditInput'];
export type GameThread = components['schemas']['GameThread'];
export type BankName = components['schemas']['BankName'];
export type BankFilter = components['schemas']['BankFilter'];
export type BankOption = components['schemas']['BankOption'];
export type BankQuestionInput = components['schemas']['BankQuestionInput'];
export type BankWordInput = components['schemas']['BankWordInput'];
export type BankPollInput = components['schemas']['BankPollInput'];
export type BankItemInput = components['schemas']['BankItemInput'];
export type BankItemRetirementInput = components['schemas']['BankItemRetirementInput'];
export type BankItem = components['schemas']['BankItem'];
export type BankItemPage = components['schemas']['BankItemPage'];
export type BankDay = components['schemas']['BankDay'];
export type BankOverview = components['schemas']['BankOverview'];
export type ArcadeContentOverview = components['schemas']['ArcadeContentOverview'];
export type TriviaVoidInput = components['schemas']['TriviaVoidInput'];
export type RecentTriviaQuestion = components['schemas']['RecentTriviaQuestion'];
export type RecentTrivia = components['schemas']['RecentTrivia'];
export type RecentTriviaList = components['schemas']['RecentTriviaList'];
export type FollowState = components['schemas']['FollowState'];
export type GameFollow = components['schemas']['GameFollow'];
export type GameFollowList = components['schemas']['GameFollowList'];
export type ActivityTokenInput = components['schemas']['ActivityTokenInput'];
export type GameId = components['schemas']['GameId'];
export type GameStatus = components['schemas']['GameStatus'];
export type GameSide = components['schemas']['GameSide'];
export type Team = components['schemas']['Team'];
export type Game = components['schemas']['Game'];
export type GamePage = components['schemas']['GamePage'];
export type GameStateInput = components['schemas']['GameStateInput'];
export type GameDay = components['schemas']['GameDay'];
export type RankingPollId = components['schemas']['RankingPollId'];
export type RankingPoll = components['schemas']['RankingPoll'];
export type TeamRanking = components['schemas']['TeamRanking'];
export type GamePreview = components['schemas']['GamePreview'];
export type TeamStanding = components['schemas']['TeamStanding'];
export type WeatherCondition = components['schemas']['WeatherCondition'];
export type GameForecast = components['schemas']['GameForecast'];
export type Health = components['schemas']['Health'];
export type HomeFeed = components['schemas']['HomeFeed'];
export type LeaderboardPeriod = components['schemas']['LeaderboardPeriod'];
export type LeaderboardEntry = components['schemas']['LeaderboardEntry'];
export type OwnLeaderboardEntry = components['schemas']['OwnLeaderboardEntry'];
export type LeaderboardPage = components['schemas']['LeaderboardPage'];
export type WeeklyFinish = components['schemas']['WeeklyFinish'];
export type MediaKind = components['schemas']['MediaKind'];
export type Media = components['schemas']['Media'];
export type FanPhoto = components['schemas']['FanPhoto'];
export type FanPhotoInput = components['schemas']['FanPhotoInput'];
export type FanPhotoPage = components['schemas']['FanPhotoPage'];
export type ReportInput = components['schemas']['ReportInput'];
export type ReportState = components['schemas']['ReportState'];
export type Report = components['schemas']['Report'];
export type ReportTargetKind = components['schemas']['ReportTargetKind'];
export type ReportSummary = components['schemas']['ReportSummary'];
export type ReportedContent = components['schemas']['ReportedContent'];
export type ReportedContentPage = components['schemas']['ReportedContentPage'];
export type ModerationCounts = components['schemas']['ModerationCounts'];
export type MuteInput = components['schemas']['MuteInput'];
export type MuteStatus = components['schemas']['MuteStatus'];
export type MutedUser = components['schemas']['MutedUser'];
export type MutedUserPage = components['schemas']['MutedUserPage'];
export type BlockedTermInput = components['schemas']['BlockedTermInput'];
export type BlockedTermList = components['schemas']['BlockedTermList'];
export type ModeratorAction = components['schemas']['ModeratorAction'];
export type ModeratorActionPage = components['schemas']['ModeratorActionPage'];
export type NamePlayerGuessInput = components['schemas']['NamePlayerGuessInput'];
export type NamePlayerClue = components['schemas']['NamePlayerClue'];
export type NamePlayerCandidate = components['schemas']['NamePlayerCandidate'];
export type NamePlayerResult = components['schemas']['NamePlayerResult'];
export type NamePlayerGame = components['schemas']['NamePlayerGame'];
export type NamePlayerMove = components['schemas']['NamePlayerMove'];
export type InsiderItemKind = components['schemas']['InsiderItemKind'];
export type InsiderTag = components['schemas']['InsiderTag'];
export type CoverScene = components['schemas']['CoverScene'];
export type InsiderItem = components['schemas']['InsiderItem'];
export type InsiderItemInput = components['schemas']['InsiderItemInput'];
export type InsiderItemPage = components['schemas']['InsiderItemPage'];
export type InsiderTagList = components['schemas']['InsiderTagList'];
export type PushToken = components['schemas']['PushToken'];
export type DeviceInput = components['schemas']['DeviceInput'];
export type NotificationTopic = components['schemas']['NotificationTopic'];
export type NotificationSettings = components['schemas']['NotificationSettings'];
export type NotificationTopicInput = components['schemas']['NotificationTopicInput'];
export type PickemPickInput = components['schemas']['PickemPickInput'];
export type PickemPick = components['schemas']['PickemPick'];
export type PickOutcome = components['schemas']['PickOutcome'];
export type PickRecord = components['schemas']['PickRecord'];
export type PickemCrowd = components['schemas']['PickemCrowd'];
export type PickemMatchupState = components['schemas']['PickemMatchupState'];
export type PickemMatchup = components['schemas']['PickemMatchup'];
export type PickemWeek = components['schemas']['PickemWeek'];
export type PickemWeekSummary = components['schemas']['PickemWeekSummary'];
export type PickemHistory = components['schemas']['PickemHistory'];
export type PickemMove = components['schemas']['PickemMove'];
export type PollVoteInput = components['schemas']['PollVoteInput'];
export type PollResult = components['schemas']['PollResult'];
export type PollGame = components['schemas']['PollGame'];
export type PollMove = components['schemas']['PollMove'];
export type PredictionInput = components['schemas']['PredictionInput'];
export type PredictionLabelInput = components['schemas']['PredictionLabelInput'];
export type PredictionOptionInput = components['schemas']['PredictionOptionInput'];
export type PredictionState = components['schemas']['PredictionState'];
export type PredictionAnswer = components['schemas']['PredictionAnswer'];
export type PredictionCrowd = components['schemas']['PredictionCrowd'];
export type Prediction = components['schemas']['Prediction'];
export type PredictionList = components['schemas']['PredictionList'];
export type PredictionMove = components['schemas']['PredictionMove'];
export type ManagedPrediction = components['schemas']['ManagedPrediction'];
export type ManagedPredictionList = components['schemas']['ManagedPredictionList'];
export type Handle = components['schemas']['Handle'];
export type Role = components['schemas']['Role'];
export type FlairId = components['schemas']['FlairId'];
export type FrameId = components['schemas']['FrameId'];
export type ThemeId = components['schemas']['ThemeId'];
export type IconId = components['schemas']['IconId'];
export type Profile = components['schemas']['Profile'];
export type ProfileInput = components['schemas']['ProfileInput'];
export type HandleAvailability = components['schemas']['HandleAvailability'];
export type UserSummary = components['schemas']['UserSummary'];
export type PublicProfile = components['schemas']['PublicProfile'];
export type UserSummaryPage = components['schemas']['UserSummaryPage'];
export type ProspectStatus = components['schemas']['ProspectStatus'];
export type Prospect = components['schemas']['Prospect'];
export type ProspectInput = components['schemas']['ProspectInput'];
export type ProspectPage = components['schemas']['ProspectPage'];
export type RecruitingSummary = components['schemas']['RecruitingSummary'];
export type RewardArtId = components['schemas']['RewardArtId'];
export type RewardName = components['schemas']['RewardName'];
export type RewardDescription = components['schemas']['RewardDescription'];
export type RewardInstructions = components['schemas']['RewardInstructions'];
export type RewardCost = components['schemas']['RewardCost'];
export type RewardStock = components['schemas']['RewardStock'];
export type RewardPerFanLimit = components['schemas']['RewardPerFanLimit'];
export type Reward = components['schemas']['Reward'];
export type RewardList = components['schemas']['RewardList'];
export type RewardInput = components['schemas']['RewardInput'];
export type RewardUpdateInput = components['schemas']['RewardUpdateInput'];
export type RewardStockInput = components['schemas']['RewardStockInput'];
export type RedemptionState = components['schemas']['RedemptionState'];
export type Redemption = components['schemas']['Redemption'];
export type RedemptionPage = components['schemas']['RedemptionPage'];
export type RedemptionInput = components['schemas']['RedemptionInput'];
export type RedemptionApprovalInput = components['schemas']['RedemptionApprovalInput'];
export type RedemptionRejectionInput = components['schemas']['RedemptionRejectionInput'];
export type RedemptionRequester = components['schemas']['RedemptionRequester'];
export type RedemptionQueueItem = components['schemas']['RedemptionQueueItem'];
export type RedemptionQueuePage = components['schemas']['RedemptionQueuePage'];
export type ShowdownChallengeInput = components['schemas']['ShowdownChallengeInput'];
export type ShowdownTimerInput = components['schemas']['ShowdownTimerInput'];
export type ShowdownAnswerInput = components['schemas']['ShowdownAnswerInput'];
export type ShowdownOutcome = components['schemas']['ShowdownOutcome'];
export type ShowdownPairing = components['schemas']['ShowdownPairing'];
export type ShowdownScore = components['schemas']['ShowdownScore'];
export type ShowdownSummary = components['schemas']['ShowdownSummary'];
export type ShowdownSummaryPage = components['schemas']['ShowdownSummaryPage'];
export type ShowdownAnswer = components['schemas']['ShowdownAnswer'];
export type ShowdownQuestionResult = components['schemas']['ShowdownQuestionResult'];
export type ShowdownQuestion = components['schemas']['ShowdownQuestion'];
export type ShowdownMatch = components['schemas']['ShowdownMatch'];
export type ShowdownMove = components['schemas']['ShowdownMove'];
export type ShowdownRecord = components['schemas']['ShowdownRecord'];
export type ShowdownLobby = components['schemas']['ShowdownLobby'];
export type ShowdownOpponent = components['schemas']['ShowdownOpponent'];
export type ShowdownOpponentList = components['schemas']['ShowdownOpponentList'];
export type ShowState = components['schemas']['ShowState'];
export type ShowVideoUrl = components['schemas']['ShowVideoUrl'];
export type Show = components['schemas']['Show'];
export type ShowListing = components['schemas']['ShowListing'];
export type ShowInput = components['schemas']['ShowInput'];
export type ShowReplayInput = components['schemas']['ShowReplayInput'];
export type ChatMessageInput = components['schemas']['ChatMessageInput'];
export type ChatMessage = components['schemas']['ChatMessage'];
export type ChatMessagePage = components['schemas']['ChatMessagePage'];
export type SportId = components['schemas']['SportId'];
export type Sport = components['schemas']['Sport'];
export type SportList = components['schemas']['SportList'];
export type Roster = components['schemas']['Roster'];
export type RosterPlayer = components['schemas']['RosterPlayer'];
export type DepthChartPosition = components['schemas']['DepthChartPosition'];
export type PlayerDetail = components['schemas']['PlayerDetail'];
export type PlayerHighlight = components['schemas']['PlayerHighlight'];
export type PlayerStatTable = components['schemas']['PlayerStatTable'];
export type PlayerStatistic = components['schemas']['PlayerStatistic'];
export type PlayerStatValue = components['schemas']['PlayerStatValue'];
export type TicketListingState = components['schemas']['TicketListingState'];
export type TicketListingRevision = components['schemas']['TicketListingRevision'];
export type TicketListing = components['schemas']['TicketListing'];
export type TicketListingInput = components['schemas']['TicketListingInput'];
export type TicketApprovalInput = components['schemas']['TicketApprovalInput'];
export type TicketRejectionInput = components['schemas']['TicketRejectionInput'];
export type PendingTicketListingPage = components['schemas']['PendingTicketListingPage'];
export type TicketGame = components['schemas']['TicketGame'];
export type TicketGameList = components['schemas']['TicketGameList'];
export type TriviaAnswerInput = components['schemas']['TriviaAnswerInput'];
export type TriviaResult = components['schemas']['TriviaResult'];
export type TriviaQuestion = components['schemas']['TriviaQuestion'];
export type TriviaStatistics = components['schemas']['TriviaStatistics'];
export type TriviaGame = components['schemas']['TriviaGame'];
export type TriviaMove = components['schemas']['TriviaMove'];
export type WordGuessInput = components['schemas']['WordGuessInput'];
export type WordLetterState = components['schemas']['WordLetterState'];
export type WordGuess = components['schemas']['WordGuess'];
export type GuessStatistics = components['schemas']['GuessStatistics'];
export type WordResult = components['schemas']['WordResult'];
export type WordGame = components['schemas']['WordGame'];
export type WordMove = components['schemas']['WordMove'];
export type ResponseProblemResponse = components['responses']['ProblemResponse'];
export type ParameterCursor = components['parameters']['Cursor'];
export type ParameterLimit = components['parameters']['Limit'];
export type ParameterIdempotencyKey = components['parameters']['IdempotencyKey'];
export type $defs = Record<string, never>;
export interface operations {
    getOwnProfile: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The signed-in user's profile. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Profile"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    deleteOwnAccount: {
        parameters: {
            query?: {
                /** @description Also deletes the user's posts, which otherwise remain without an author. */
                deletePosts?: boolean;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The account is deleted. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    updateOwnProfile: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ProfileInput"];
            };
        };
        responses: {
            /** @description The updated profile. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Profile"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    getContactDetails: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description How fans reach the operator. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ContactDetails"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    getArcadeOverview: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The whole Arcade tab. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ArcadeOverview"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    getArcadeStatistics: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The signed-in user's streak history and totals. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ArcadeStatistics"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    dismissCoinAnnouncements: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AnnouncementDismissalInput"];
            };
        };
        responses: {
            /** @description The announcements will not be returned again. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    getAssistantStatus: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The caller's allowance and suggested questions. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AssistantStatus"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    listAssistantExchanges: {
        parameters: {
            query?: {
                /** @description The `nextCursor` of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                /** @description The page size. When omitted it is 50, unless the response names another default. */
                limit?: components["parameters"]["Limit"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The caller's questions with their answers, newest first. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AssistantExchangePage"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    askAssistant: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeated request with the same key returns the first result. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AssistantQuestionInput"];
            };
        };
        responses: {
            /** @description The stored question and its answer. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AssistantExchange"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    getHistoryNote: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                noteId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description A note on the program's history. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HistoryNote"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    createCatchUp: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description What happened since the caller's previous visit, at most seven days ago. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CatchUp"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    reportActivity: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The activity is recorded. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    requestEmailCode: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["EmailInput"];
            };
        };
        responses: {
            /** @description The code was sent. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    verifyEmailCode: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["EmailCodeInput"];
            };
        };
        responses: {
            /** @description A new session. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Tokens"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    signInWithApple: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AppleCredentialInput"];
            };
        };
        responses: {
            /** @description A new session. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Tokens"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    refreshSession: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RefreshTokenInput"];
            };
        };
        responses: {
            /** @description New tokens. The old refresh token stays valid until the new one is used. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Tokens"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    signOut: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RefreshTokenInput"];
            };
        };
        responses: {
            /** @description The session no longer exists. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    submitStoreTransaction: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["StoreTransactionInput"];
            };
        };
        responses: {
            /** @description The transaction is recorded. An expired or refunded one grants nothing. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Profile"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    receiveAppStoreNotification: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AppStoreNotification"];
            };
        };
        responses: {
            /** @description The notification is applied or was already superseded. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    getSubscriptionStatus: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The state of the signed-in user's App Store subscription. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SubscriptionStatus"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    listCoinTransactions: {
        parameters: {
            query?: {
                /** @description The `nextCursor` of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                /** @description The page size. When omitted it is 50, unless the response names another default. */
                limit?: components["parameters"]["Limit"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The signed-in user's ledger, newest first. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CoinTxnPage"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    listBoards: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Every board, with a preview where the viewer can read it. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BoardList"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    listThreads: {
        parameters: {
            query?: {
                /** @description The `nextCursor` of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                /** @description The page size. When omitted it is 50, unless the response names another default. */
                limit?: components["parameters"]["Limit"];
            };
            header?: never;
            path: {
                boardId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The board's threads by latest activity. Each body is an excerpt. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ThreadPage"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    createThread: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeated request with the same key returns the first result. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
            };
            path: {
                boardId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ThreadInput"];
            };
        };
        responses: {
            /** @description The thread. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Thread"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    getThread: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                threadId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The thread's opening post. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Thread"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    updateThread: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                threadId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ThreadInput"];
            };
        };
        responses: {
            /** @description The edited thread. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Thread"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    deleteThread: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                threadId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The thread and its replies are deleted. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    listReplies: {
        parameters: {
            query?: {
                /** @description The `nextCursor` of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                /** @description The page size. When omitted it is 50, unless the response names another default. */
                limit?: components["parameters"]["Limit"];
                /** @description Returns the replies before the cursor, or the latest replies. */
                backward?: boolean;
            };
            header?: never;
            path: {
                threadId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Consecutive replies, oldest first. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ReplyPage"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    createReply: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeated request with the same key returns the first result. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
            };
            path: {
                threadId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ReplyInput"];
            };
        };
        responses: {
            /** @description The reply. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Reply"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    getGameThread: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                gameId: components["schemas"]["GameId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The latest replies of the game thread. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["GameThread"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    createGameReply: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeated request with the same key returns the first result. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
            };
            path: {
                gameId: components["schemas"]["GameId"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ReplyInput"];
            };
        };
        responses: {
            /** @description The reply. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Reply"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    updateReply: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                replyId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ReplyEditInput"];
            };
        };
        responses: {
            /** @description The edited reply. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Reply"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    deleteReply: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                replyId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The reply is deleted. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    addReaction: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                postId: string;
                emoji: components["schemas"]["ReactionEmoji"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The viewer has reacted with the emoji. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    deleteReaction: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                postId: string;
                emoji: components["schemas"]["ReactionEmoji"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The viewer has no reaction with the emoji. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    getArcadeContent: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The supply of each bank, and what today and the next six days draw. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ArcadeContentOverview"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    listBankItems: {
        parameters: {
            query: {
                filter: components["schemas"]["BankFilter"];
                search?: string;
                /** @description The `nextCursor` of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                /** @description The page size. When omitted it is 50, unless the response names another default. */
                limit?: components["parameters"]["Limit"];
            };
            header?: never;
            path: {
                bank: components["schemas"]["BankName"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The matching items, newest first. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BankItemPage"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    createBankItem: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                bank: components["schemas"]["BankName"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["BankItemInput"];
            };
        };
        responses: {
            /** @description The item. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BankItem"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    updateBankItem: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                bank: components["schemas"]["BankName"];
                itemId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["BankItemInput"];
            };
        };
        responses: {
            /** @description The item. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BankItem"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    setBankItemRetirement: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                bank: components["schemas"]["BankName"];
                itemId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["BankItemRetirementInput"];
            };
        };
        responses: {
            /** @description A retired item loses its scheduled day and is never drawn. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    listRecentTrivia: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The trivia games of today and the six days before, newest first. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RecentTriviaList"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    voidTriviaQuestion: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                arcadeGameId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["TriviaVoidInput"];
            };
        };
        responses: {
            /** @description The question is voided and retired. A job pays the fans who got it wrong. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    listFollows: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The followed games by start time, including those that ended in the last day. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["GameFollowList"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    followGame: {
        parameters: {
            query?: {
                /** @description If the game is live, this device starts its own Live Activity and gets no start push. */
                startsOnDevice?: boolean;
            };
            header?: never;
            path: {
                gameId: components["schemas"]["GameId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The follow. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["GameFollow"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    unfollowGame: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                gameId: components["schemas"]["GameId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The follow, which has ended on every device. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["GameFollow"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    setActivityToken: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                gameId: components["schemas"]["GameId"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ActivityTokenInput"];
            };
        };
        responses: {
            /** @description Updates go to the token. A 404 tells the device to end the activity. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    getGameDay: {
        parameters: {
            query: {
                sportId: components["schemas"]["SportId"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description One sport's schedule and polls, with an ETag. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["GameDay"];
                };
            };
            /** @description If-None-Match has the ETag of the current response. */
            304: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    listGames: {
        parameters: {
            query?: {
                sportId?: components["schemas"]["SportId"];
                status?: components["schemas"]["GameStatus"];
                /** @description Keeps the games that are live, are due to start or have just ended. */
                current?: boolean;
                /** @description The `nextCursor` of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                /** @description The page size. When omitted it is 50, unless the response names another default. */
                limit?: components["parameters"]["Limit"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Games by start time, with an ETag. Results (status=final) are newest first. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["GamePage"];
                };
            };
            /** @description If-None-Match has the ETag of the current response. */
            304: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    getGame: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                gameId: components["schemas"]["GameId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The game, with an ETag. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Game"];
                };
            };
            /** @description If-None-Match has the ETag of the current response. */
            304: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    getGamePreview: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                gameId: components["schemas"]["GameId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The standings of both teams' conferences, and the forecast. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["GamePreview"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    overrideGame: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                gameId: components["schemas"]["GameId"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["GameStateInput"];
            };
        };
        responses: {
            /** @description The game, which ignores the feed until it is released. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Game"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    releaseGame: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                gameId: components["schemas"]["GameId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The game, which the feed's next update replaces. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Game"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    getLiveness: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The process is running. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Health"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    getReadiness: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description PostgreSQL is reachable. The status is `degraded` while Redis is not. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Health"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    getHomeFeed: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The whole Home tab, with the viewer's favorite sports first. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HomeFeed"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    getLeaderboard: {
        parameters: {
            query?: {
                /** @description The `nextCursor` of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                /** @description The page size. When omitted it is 50, unless the response names another default. */
                limit?: components["parameters"]["Limit"];
            };
            header?: never;
            path: {
                period: components["schemas"]["LeaderboardPeriod"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Fans by coins earned, then by who reached that total first. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["LeaderboardPage"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    uploadMedia: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": {
                    /** Format: binary */
                    file: string;
                };
            };
        };
        responses: {
            /** @description The stored upload. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Media"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    downloadMedia: {
        parameters: {
            query: {
                expires: number;
                signature: string;
            };
            header?: never;
            path: {
                mediaId: string;
                fileName: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The file. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "*/*": string;
                };
            };
            /** @description The requested byte range. */
            206: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "*/*": string;
                };
            };
            /** @description The cached file is current. */
            304: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The requested byte range is outside the file. */
            416: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    listFanPhotos: {
        parameters: {
            query?: {
                /** @description The `nextCursor` of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                /** @description The page size. When omitted it is 50, unless the response names another default. */
                limit?: components["parameters"]["Limit"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Fan photos, newest first, without those of blocked users. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["FanPhotoPage"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    addFanPhoto: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeated request with the same key returns the first result. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["FanPhotoInput"];
            };
        };
        responses: {
            /** @description The added photo. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["FanPhoto"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    deleteFanPhoto: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                fanPhotoId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The signed-in user's photo is deleted. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    createReport: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ReportInput"];
            };
        };
        responses: {
            /** @description The report. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Report"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    getModerationCounts: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description What awaits review. The pending listings carry their own count. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ModerationCounts"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    listReportedContent: {
        parameters: {
            query?: {
                /** @description The `nextCursor` of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                /** @description The page size. When omitted it is 50, unless the response names another default. */
                limit?: components["parameters"]["Limit"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The content with open reports, longest waiting first, 10 a page by default. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ReportedContentPage"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    approveReportedContent: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                targetId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The open reports are dismissed and a hidden thread is restored. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    removeContent: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                targetId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The content is removed and any open reports are actioned. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    listMutedUsers: {
        parameters: {
            query?: {
                /** @description The `nextCursor` of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                /** @description The page size. When omitted it is 50, unless the response names another default. */
                limit?: components["parameters"]["Limit"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The running mutes, soonest to end first. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MutedUserPage"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    getMuteStatus: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                userId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Whether the user is muted. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MuteStatus"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    muteUser: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                userId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["MuteInput"];
            };
        };
        responses: {
            /** @description The user is muted. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    unmuteUser: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                userId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The user is not muted. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    listBlockedTerms: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Every blocked term, newest first. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BlockedTermList"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    addBlockedTerm: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["BlockedTermInput"];
            };
        };
        responses: {
            /** @description The term is blocked. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    removeBlockedTerm: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                term: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The term is not blocked. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    listModeratorActions: {
        parameters: {
            query?: {
                /** @description The `nextCursor` of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                /** @description The page size. When omitted it is 50, unless the response names another default. */
                limit?: components["parameters"]["Limit"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The action log, newest first. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ModeratorActionPage"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    getNamePlayerGame: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Today's mystery player and the signed-in user's progress. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["NamePlayerGame"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    guessPlayer: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                arcadeGameId: components["schemas"]["ArcadeGameId"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["NamePlayerGuessInput"];
            };
        };
        responses: {
            /** @description The game after the guess. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["NamePlayerMove"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    listInsiderItems: {
        parameters: {
            query?: {
                kind?: components["schemas"]["InsiderItemKind"];
                sportId?: components["schemas"]["SportId"];
                tag?: components["schemas"]["InsiderTag"];
                /** @description The `nextCursor` of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                /** @description The page size. When omitted it is 50, unless the response names another default. */
                limit?: components["parameters"]["Limit"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Published items, newest first. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["InsiderItemPage"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    createInsiderItem: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeated request with the same key returns the first result. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["InsiderItemInput"];
            };
        };
        responses: {
            /** @description The item is published, and fans are notified. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["InsiderItem"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    getInsiderItem: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                itemId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The item. An unpublished one exists only for its author and moderators. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["InsiderItem"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    updateInsiderItem: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                itemId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["InsiderItemInput"];
            };
        };
        responses: {
            /** @description The edited item. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["InsiderItem"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    republishInsiderItem: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                itemId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The item is visible again under its first date. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["InsiderItem"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    unpublishInsiderItem: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                itemId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The item is hidden from fans. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["InsiderItem"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    listInsiderTags: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The tags of recent posts, most used first. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["InsiderTagList"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    listInsiderDeskItems: {
        parameters: {
            query?: {
                /** @description The `nextCursor` of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                /** @description The page size. When omitted it is 50, unless the response names another default. */
                limit?: components["parameters"]["Limit"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description An insider's own items, or everyone's for a moderator, published or not. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["InsiderItemPage"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    registerDevice: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["DeviceInput"];
            };
        };
        responses: {
            /** @description The device receives the pushes of this session and of no other. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    getNotificationSettings: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The settings of all of the user's devices. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["NotificationSettings"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    setNotificationTopic: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                topic: components["schemas"]["NotificationTopic"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["NotificationTopicInput"];
            };
        };
        responses: {
            /** @description The setting was saved. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    getPickem: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description This week's matchups and the signed-in user's picks. Without a schedule there are no matchups. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PickemWeek"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    getPickemHistory: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The signed-in user's record this season, by week. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PickemHistory"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    getPickemWeek: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                /** @description A Monday, as 2026-10-12. */
                weekStart: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The matchups of a week that has begun. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PickemWeek"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    savePick: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                arcadeGameId: components["schemas"]["ArcadeGameId"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PickemPickInput"];
            };
        };
        responses: {
            /** @description The stored pick. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PickemMove"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    getPoll: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Today's poll and the signed-in user's vote. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PollGame"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    castPollVote: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                arcadeGameId: components["schemas"]["ArcadeGameId"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PollVoteInput"];
            };
        };
        responses: {
            /** @description The poll with its results. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PollMove"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    listPredictions: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The unresolved predictions and those of the past year, with the signed-in user's answers. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PredictionList"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    answerPrediction: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                arcadeGameId: components["schemas"]["ArcadeGameId"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PredictionOptionInput"];
            };
        };
        responses: {
            /** @description The stored answer. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PredictionMove"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    listManagedPredictions: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The predictions that fans see, with their numbers of answers. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ManagedPredictionList"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    createPrediction: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeated request with the same key returns the first result. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PredictionInput"];
            };
        };
        responses: {
            /** @description The prediction, which is open at once. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Prediction"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    updatePrediction: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                arcadeGameId: components["schemas"]["ArcadeGameId"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PredictionInput"];
            };
        };
        responses: {
            /** @description The unanswered and unresolved prediction was replaced. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    deletePrediction: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                arcadeGameId: components["schemas"]["ArcadeGameId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The unanswered and unresolved prediction was deleted. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    resolvePrediction: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                arcadeGameId: components["schemas"]["ArcadeGameId"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PredictionOptionInput"];
            };
        };
        responses: {
            /** @description The prediction is locked with this result. A job pays or corrects the awards. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    getHandleAvailability: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                handle: components["schemas"]["Handle"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Whether the signed-in user can take the handle. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HandleAvailability"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    getPublicProfile: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                userId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description What other fans see on the user's page. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PublicProfile"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    listBlockedUsers: {
        parameters: {
            query?: {
                /** @description The `nextCursor` of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                /** @description The page size. When omitted it is 50, unless the response names another default. */
                limit?: components["parameters"]["Limit"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Blocked users, most recently blocked first. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UserSummaryPage"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    blockUser: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                userId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The user is blocked. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    unblockUser: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                userId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The user is not blocked. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    listProspects: {
        parameters: {
            query?: {
                sportId?: components["schemas"]["SportId"];
                status?: components["schemas"]["ProspectStatus"];
                /** @description The `nextCursor` of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                /** @description The page size. When omitted it is 50, unless the response names another default. */
                limit?: components["parameters"]["Limit"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The recruiting board, by stars and then most recently added. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ProspectPage"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    createProspect: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeated request with the same key returns the first result. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ProspectInput"];
            };
        };
        responses: {
            /** @description The new prospect. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Prospect"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    getProspect: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                prospectId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The prospect. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Prospect"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    updateProspect: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                prospectId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ProspectInput"];
            };
        };
        responses: {
            /** @description The updated prospect. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Prospect"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    deleteProspect: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                prospectId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The prospect is not on the board. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    listRewards: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The catalog, cheapest first. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RewardList"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    createReward: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RewardInput"];
            };
        };
        responses: {
            /** @description The new reward. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Reward"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    updateReward: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                rewardId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RewardUpdateInput"];
            };
        };
        responses: {
            /** @description The updated reward. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Reward"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    retireReward: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                rewardId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The reward is out of the catalog. Its open redemptions continue. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Reward"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    restoreReward: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                rewardId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The reward is in the catalog. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Reward"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    redeemReward: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeated request with the same key returns the first result. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
            };
            path: {
                rewardId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RedemptionInput"];
            };
        };
        responses: {
            /** @description The request, with its coins debited and one taken from stock. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Redemption"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    listOwnRedemptions: {
        parameters: {
            query?: {
                /** @description The `nextCursor` of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                /** @description The page size. When omitted it is 50, unless the response names another default. */
                limit?: components["parameters"]["Limit"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The signed-in user's redemptions, newest first. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RedemptionPage"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    getOwnRedemption: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                redemptionId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description One of the signed-in user's redemptions. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Redemption"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    cancelRedemption: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                redemptionId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The canceled request, with its coins and stock returned. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Redemption"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    approveRedemption: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                redemptionId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RedemptionApprovalInput"];
            };
        };
        responses: {
            /** @description The approved redemption, with its claim code. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Redemption"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    rejectRedemption: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                redemptionId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RedemptionRejectionInput"];
            };
        };
        responses: {
            /** @description The rejected redemption, with its coins and stock returned. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Redemption"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    fulfillRedemption: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                redemptionId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The fulfilled redemption. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Redemption"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    listManagedRewards: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Every reward, retired ones included, cheapest first. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RewardList"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    listRedemptionQueue: {
        parameters: {
            query?: {
                state?: components["schemas"]["RedemptionState"];
                /** @description A claim code or its prefix. Letter case, spaces and punctuation are ignored. */
                claimCode?: string;
                /** @description The `nextCursor` of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                /** @description The page size. When omitted it is 50, unless the response names another default. */
                limit?: components["parameters"]["Limit"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The matching redemptions, oldest first. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RedemptionQueuePage"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    getShowdownLobby: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Today's match, incoming challenges and the latest results. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ShowdownLobby"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    searchShowdownOpponents: {
        parameters: {
            query?: {
                prefix?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Up to 20 fans whose handle starts with `prefix`, or past opponents without it. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ShowdownOpponentList"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    listShowdownResults: {
        parameters: {
            query?: {
                /** @description The `nextCursor` of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                /** @description The page size. When omitted it is 50, unless the response names another default. */
                limit?: components["parameters"]["Limit"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The signed-in user's decided matches, newest first. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ShowdownSummaryPage"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    getShowdownMatch: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                arcadeGameId: components["schemas"]["ArcadeGameId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The signed-in user's match in that day's game. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ShowdownMatch"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    joinShowdownQuickMatch: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                arcadeGameId: components["schemas"]["ArcadeGameId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The match. The user's own pending challenge is withdrawn. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ShowdownMatch"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    sendShowdownChallenge: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                arcadeGameId: components["schemas"]["ArcadeGameId"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ShowdownChallengeInput"];
            };
        };
        responses: {
            /** @description The match, which the challenger can play at once. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ShowdownMatch"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    acceptShowdownChallenge: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                arcadeGameId: components["schemas"]["ArcadeGameId"];
                userId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The match against the challenger. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ShowdownMatch"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    declineShowdownChallenge: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                arcadeGameId: components["schemas"]["ArcadeGameId"];
                userId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The challenger has moved to quick match. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    startShowdownQuestion: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                arcadeGameId: components["schemas"]["ArcadeGameId"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ShowdownTimerInput"];
            };
        };
        responses: {
            /** @description The match with the started question. A repeat does not restart the timer. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ShowdownMove"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    answerShowdownQuestion: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                arcadeGameId: components["schemas"]["ArcadeGameId"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ShowdownAnswerInput"];
            };
        };
        responses: {
            /** @description The match after the answer. A late answer is stored as a timeout. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ShowdownMove"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    listShows: {
        parameters: {
            query?: {
                /** @description The `nextCursor` of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                /** @description The page size. When omitted it is 50, unless the response names another default. */
                limit?: components["parameters"]["Limit"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The live and upcoming shows, and a page of replays, newest first. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ShowListing"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    scheduleShow: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeated request with the same key returns the first result. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ShowInput"];
            };
        };
        responses: {
            /** @description The scheduled show, hosted by the signed-in user. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Show"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    listManagedShows: {
        parameters: {
            query?: {
                /** @description The `nextCursor` of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                /** @description The page size. When omitted it is 50, unless the response names another default. */
                limit?: components["parameters"]["Limit"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description An insider's own shows, or every show for a moderator, with overdue ones and those without a replay. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ShowListing"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    getShow: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                showId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The show. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Show"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    updateShow: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                showId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ShowInput"];
            };
        };
        responses: {
            /** @description The show is updated. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    cancelShow: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                showId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The scheduled show is deleted. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    startShow: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                showId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The show is live. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    endShow: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                showId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The show has ended. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    setShowReplay: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                showId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ShowReplayInput"];
            };
        };
        responses: {
            /** @description The ended show has this replay. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    listChatMessages: {
        parameters: {
            query?: {
                /** @description The `nextCursor` of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                /** @description The page size. When omitted it is 50, unless the response names another default. */
                limit?: components["parameters"]["Limit"];
            };
            header?: never;
            path: {
                showId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The messages, newest first, without removed ones and those of blocked users. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ChatMessagePage"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    removeChatMessage: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                messageId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The show's host or a moderator has removed the message. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    listSports: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Every sport, in display order. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SportList"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    getRoster: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                sportId: components["schemas"]["SportId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The sport's whole roster and its depth chart. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Roster"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    getPlayer: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                playerId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description A current or former player, with statistics. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PlayerDetail"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    listTicketListings: {
        parameters: {
            query?: {
                /** @description The `nextCursor` of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                /** @description The page size. When omitted it is 50, unless the response names another default. */
                limit?: components["parameters"]["Limit"];
                gameId?: components["schemas"]["GameId"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The approved listings of games that have not started, by latest activity, 20 a page by default. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ThreadPage"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    createTicketListing: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeated request with the same key returns the first result. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["TicketListingInput"];
            };
        };
        responses: {
            /** @description The thread of the pending listing. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Thread"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    listOwnTicketListings: {
        parameters: {
            query?: {
                /** @description The `nextCursor` of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                /** @description The page size. When omitted it is 50, unless the response names another default. */
                limit?: components["parameters"]["Limit"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The signed-in user's listings in every state, by latest activity. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ThreadPage"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    listTicketGames: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The university's games that have not started, soonest first. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TicketGameList"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    updateTicketListing: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                threadId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["TicketListingInput"];
            };
        };
        responses: {
            /** @description The thread of the pending listing. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Thread"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    markTicketListingSold: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                threadId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The listing is sold. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    listPendingTicketListings: {
        parameters: {
            query?: {
                /** @description The `nextCursor` of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                /** @description The page size. When omitted it is 50, unless the response names another default. */
                limit?: components["parameters"]["Limit"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The listings that await review, longest waiting first, with their full text, 10 a page by default. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PendingTicketListingPage"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    approveTicketListing: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                threadId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["TicketApprovalInput"];
            };
        };
        responses: {
            /** @description The listing is approved. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    rejectTicketListing: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                threadId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["TicketRejectionInput"];
            };
        };
        responses: {
            /** @description The listing is rejected. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    getTrivia: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Today's trivia and the signed-in user's progress. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TriviaGame"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    answerTriviaQuestion: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                arcadeGameId: components["schemas"]["ArcadeGameId"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["TriviaAnswerInput"];
            };
        };
        responses: {
            /** @description The game after the answer. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TriviaMove"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    getWordGame: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Today's word game and the signed-in user's progress. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WordGame"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
    guessWord: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                arcadeGameId: components["schemas"]["ArcadeGameId"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["WordGuessInput"];
            };
        };
        responses: {
            /** @description The game after the guess. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WordMove"];
                };
            };
            default: components["responses"]["ProblemResponse"];
        };
    };
}
export const schemaHash = '4d304ee656e0a32c';
