export const legalDocuments = {
  terms: {
    title: 'Terms',
    sections: {
      'Your account':
        'You must be 13 or older to use Redcrest. Keep to one account, and keep the email address or Apple Account that opens it secure. You can delete your account at any time under More, Account.',
      'Community rules':
        "Trash talk is welcome; abuse is not. We have zero tolerance for harassment, hate, threats, sexual content, spam, scams and posting someone's private information. You can report any post and block any user. Moderators remove content that breaks these rules and mute the people who post it.",
      'What you post':
        'Your posts, photos and clips stay yours. By posting, you let us store them and show them in Redcrest, where other fans can share and save them. Post only what you have the right to share.',
      'Coins and rewards':
        "Coins are earned by playing. They have no cash value and can't be bought, sold or transferred. Rewards are limited by stock and need a moderator's approval. We may correct coins when a result changes, and decline rewards earned by cheating or with several accounts.",
      Premium:
        'Premium is a subscription billed to your Apple Account. It renews automatically unless you cancel at least 24 hours before the period ends. Manage or cancel it in your App Store settings.',
      'Ticket exchange':
        'Listings are between fans, at face value. Redcrest takes no payment, holds no tickets and does not guarantee any exchange.',
      'Scores and answers':
        'Scores, news and assistant answers are provided as they are, and can be late or wrong.',
    },
  },
  privacy: {
    title: 'Privacy Policy',
    sections: {
      'What we keep':
        "Your email address or Apple sign-in ID, your profile, what you post and upload, your arcade play and coins, your questions to the assistant, your subscription status, when you last visited, and your phone's notification tokens.",
      'Why we keep it':
        "Only to run Redcrest. We show no ads, don't track you across other apps, and don't sell your data.",
      'What other fans see':
        'Your handle, flair, frame, posts and arcade standing. They never see your email address. We remove location and camera details from the photos you upload.',
      'The assistant':
        'Your questions, and the scores, news and posts needed to answer them or to catch you up, are sent to an AI model. Your email address is not. We ask before your first question.',
      'Deleting your data':
        'Deleting your account removes your profile, uploads, assistant history, arcade play and coins. You choose whether your posts are deleted too, or stay as "deleted user". If you are muted at the time, we keep a scrambled form of your sign-in ID until the mute ends.',
    },
  },
};

export type LegalDocumentId = keyof typeof legalDocuments;
