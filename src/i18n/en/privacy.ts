export const privacy = {
  title: 'Privacy notice',
  law: 'Ley 1581 of 2012',
  sections: [
    {
      title: 'Who holds your data',
      body: 'Whoever runs this Guaya service is in charge of your account’s data. Each workshop answers for the data of the customers it registers, and must ask for their consent first.',
    },
    {
      title: 'What we keep, and why',
      body: 'Your name, e-mail and phone, and what you record: motorcycles, services, appointments, messages and, if you run a workshop, its customers, orders and inventory. They are used only to give you the service. They are not sold or used for advertising.',
    },
    {
      title: 'Who sees it',
      body: 'A workshop sees your name, your phone and the motorcycle you choose when you book it, write to it or show it your code. When it confirms your appointment it files you as a customer. It does not see the rest of your history. Every user sees the details of a workshop listed in the directory.',
    },
    {
      title: 'Location, camera and advisor',
      body: 'Your location is used to sort workshops by distance and for you to share in an emergency; the server does not keep it. Photos of plates are read on the phone and never leave it. What you write to the advisor is sent, with your motorcycle’s model, mileage and history, to the AI model that this service uses.',
    },
    {
      title: 'Your rights',
      body: 'You may see, update, correct and delete your data, ask for proof of your consent and withdraw it, free of charge. Correct it in Profile and erase it with Delete account. For anything else, ask {{contact}}. If you get no answer, you may complain to the Superintendencia de Industria y Comercio.',
    },
  ],
};
