export const privacy = {
  title: 'Privacy notice',
  law: 'Ley 1581 of 2012',
  sections: [
    {
      title: 'Who answers for your data',
      body: 'The controller of your account’s data is {{controller}}.\n\nEach workshop answers for the data of the customers it registers, and must ask for their consent first.',
    },
    {
      title: 'What we keep, and why',
      body: 'Your name, e-mail and phone, the date of your consent and what you record: motorcycles, services, appointments, inquiries and chats with the advisor. For a workshop, also its profile, logo, signature, team, customers, orders, inventory and suppliers.\n\nThey are used only to sign you in, remind you of maintenance, put owners and workshops in touch and run the workshop’s work. They are not sold or used for advertising.',
    },
    {
      title: 'Who sees it',
      body: 'A workshop sees your name, your phone and the motorcycle you choose when you book it, write to it or show it your code; with the code, its mileage too. When it confirms or books an appointment for you, or uses your code, it may file you as a customer. It does not see your e-mail or the rest of your history.\n\nIf you are a mechanic, your workshop sees your name, e-mail and phone. Every user sees the profile of a workshop listed in the directory.',
    },
    {
      title: 'Location and camera',
      body: 'Your location goes to the server to sort workshops by distance, and is not kept there unless you mark it as your workshop’s. In an emergency it reaches only whoever you pick. The map is Google’s or Apple’s, and they learn which area you look at.\n\nPhotos of plates are read on the phone and never leave it.',
    },
    {
      title: 'The advisor',
      body: 'Your question goes to the AI model that this service uses, which may belong to a third party and be outside Colombia. With it go your latest messages and your motorcycle’s brand, model, year, mileage and latest services, with their notes. We add neither your name nor your plate. Using it is optional.',
    },
    {
      title: 'Sensitive data and minors',
      body: 'You need not give sensitive data, such as health or biometric data, or any data of minors. A workshop’s signature is optional and is used only on its receipts. If you are under 18, your legal guardian must give the consent.',
    },
    {
      title: 'How long it is kept',
      body: 'Until you delete your account. Before you do, you are shown what is deleted and what is kept. Each workshop keeps its orders, its appointments and its customer record, and you can ask it to erase the record. Backups may hold your data for a while longer.',
    },
    {
      title: 'Your rights',
      body: 'You may see, update, correct and delete your data, learn how it has been used, ask for proof of your consent and withdraw it, free of charge. Correct it in Profile and erase it with Delete account.\n\nFor anything else, or if you cannot sign in, ask {{contact}}: say who you are, what you want and where to answer you. The law allows 10 business days to answer a query and 15 for a claim. After that you may complain to the Superintendencia de Industria y Comercio.',
    },
    {
      title: 'Date and changes',
      body: 'This notice is also the data processing policy. It applies from 7 January 2027 and is always in the menu. The controller must tell you before any substantial change, and ask for your consent again if the purpose changes.',
    },
  ],
};
