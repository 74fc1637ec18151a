export const privacy = {
  title: 'Aviso de privacidad',
  law: 'Ley 1581 de 2012',
  sections: [
    {
      title: 'Quién tiene tus datos',
      body: 'Los datos de tu cuenta están a cargo de quien presta este servicio de Guaya. Cada taller responde por los datos de los clientes que registra, y debe pedirles antes su autorización.',
    },
    {
      title: 'Qué guardamos y para qué',
      body: 'Tu nombre, correo y celular, y lo que registres: motos, servicios, citas, mensajes y, si tienes un taller, sus clientes, órdenes e inventario. Se usan solo para prestarte el servicio. No se venden ni se usan para publicidad.',
    },
    {
      title: 'Quién los ve',
      body: 'Un taller ve tu nombre, tu celular y la moto que elijas cuando le pides una cita, le escribes o le muestras tu código. Al confirmar tu cita te registra como cliente. No ve el resto de tu historial. Los datos de un taller que aparece en el directorio los ven todos los usuarios.',
    },
    {
      title: 'Ubicación, cámara y asesor',
      body: 'Tu ubicación se usa para ordenar los talleres por cercanía y para que la compartas en una emergencia; el servidor no la guarda. Las fotos de placas se leen en el teléfono y no salen de él. Lo que le escribes al asesor se envía, con la línea, el kilometraje y el historial de tu moto, al modelo de inteligencia artificial que use este servicio.',
    },
    {
      title: 'Tus derechos',
      body: 'Puedes conocer, actualizar, corregir y eliminar tus datos, pedir prueba de tu autorización y revocarla, sin costo. Corrígelos en Mi perfil y bórralos con Eliminar cuenta. Para lo demás, acude a {{contact}}. Si no te atienden, puedes quejarte ante la Superintendencia de Industria y Comercio.',
    },
  ],
};
