export const privacy = {
  title: 'Aviso de privacidad',
  law: 'Ley 1581 de 2012',
  sections: [
    {
      title: 'Quién responde por tus datos',
      body: 'El responsable de los datos de tu cuenta es {{controller}}.\n\nCada taller responde por los datos de los clientes que registra, y debe pedirles antes su autorización.',
    },
    {
      title: 'Qué guardamos y para qué',
      body: 'Tu nombre, correo y celular, la fecha de tu autorización y lo que registres: motos, servicios, citas, consultas y chats con el asesor. De un taller, también su perfil, logo, firma, equipo, clientes, órdenes, inventario y proveedores.\n\nSe usan solo para darte acceso, recordarte el mantenimiento, comunicar a motociclistas y talleres y llevar el trabajo del taller. No se venden ni se usan para publicidad.',
    },
    {
      title: 'Quién los ve',
      body: 'Un taller ve tu nombre, tu celular y la moto que elijas cuando le pides una cita, le escribes o le muestras tu código; con el código, también su kilometraje. Al confirmarte o agendarte una cita, o al usar tu código, puede registrarte como cliente. No ve tu correo ni el resto de tu historial.\n\nSi eres mecánico, tu taller ve tu nombre, correo y celular. El perfil de un taller que aparece en el directorio lo ven todos los usuarios.',
    },
    {
      title: 'Ubicación y cámara',
      body: 'Tu ubicación va al servidor para ordenar los talleres por cercanía, y allí no se guarda, salvo que la marques como la de tu taller. En una emergencia le llega solo a quien elijas. El mapa es de Google o de Apple, que reciben la zona que miras.\n\nLas fotos de placas se leen en el teléfono y no salen de él.',
    },
    {
      title: 'El asesor',
      body: 'Tu pregunta se envía al modelo de inteligencia artificial que use este servicio, que puede ser de un tercero y estar fuera de Colombia. Con ella van tus últimos mensajes y la marca, línea, año, kilometraje y últimos servicios de tu moto, con sus notas. No le agregamos tu nombre ni tu placa. Usarlo es opcional.',
    },
    {
      title: 'Datos sensibles y menores',
      body: 'No estás obligado a dar datos sensibles, como los de salud o los biométricos, ni datos de menores de edad. La firma de un taller es opcional y solo se usa en sus recibos. Si tienes menos de 18 años, la autorización debe darla tu representante legal.',
    },
    {
      title: 'Cuánto tiempo se guardan',
      body: 'Hasta que elimines tu cuenta. Antes de hacerlo verás qué se elimina y qué se conserva. Cada taller conserva sus órdenes, sus citas y su ficha de cliente, y puedes pedirle que borre la ficha. Las copias de seguridad pueden guardar tus datos un tiempo más.',
    },
    {
      title: 'Tus derechos',
      body: 'Puedes conocer, actualizar, corregir y eliminar tus datos, saber qué uso se les ha dado, pedir prueba de tu autorización y revocarla, sin costo. Corrígelos en Mi perfil y bórralos con Eliminar cuenta.\n\nPara lo demás, o si no puedes iniciar sesión, acude a {{contact}}: di quién eres, qué pides y dónde responderte. La ley da 10 días hábiles para atender una consulta y 15 para un reclamo. Después puedes quejarte ante la Superintendencia de Industria y Comercio.',
    },
    {
      title: 'Vigencia y cambios',
      body: 'Este aviso es también la política de tratamiento de datos. Rige desde el 7 de enero de 2027 y está siempre en el menú. El responsable debe avisarte antes de cualquier cambio sustancial, y pedirte otra autorización si cambia la finalidad.',
    },
  ],
};
