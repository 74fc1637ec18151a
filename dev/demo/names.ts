// Each list runs roughly from the most common to the least.

function words(text: string): string[] {
  return text.trim().split(/\s+/);
}

export const MEN = words(`
  Juan José Luis Carlos Andrés David Jorge Jhon Diego Alexander Daniel Camilo
  Fernando Sebastián Miguel Alejandro Cristian Óscar Felipe Javier Alberto
  Santiago Antonio Jesús Manuel Edwin Eduardo Brayan Julián Wilson Jairo
  Mauricio Yeison William Fabián Víctor Pedro Héctor Jaime Kevin Iván Ricardo
  Rafael Sergio César Álvaro Esteban Ángel Gustavo Fredy Édgar Hernán Nelson
  Wilmer Stiven Leonardo John Anderson Francisco Gabriel Mario Henry Nicolás
  Omar Johan Jonathan Darío Germán Orlando Julio Duván Armando Alfonso Rubén
  Hugo Pablo Guillermo Mateo Samuel Jeison Giovanny Harold Humberto Libardo
  Ferney Arley Jefferson Maicol Robinson Rodrigo Ramiro Raúl Roberto Efraín
  Elkin Ever Gilberto Gonzalo Hernando Hermes Jáider Jair Jimmy Leider Marlon
  Milton Néstor Norbey Octavio Oswaldo Reinaldo Rigoberto Uriel Walter Wilder
  Wilfredo Yesid Yovani Yon Albeiro Aldemar Arnulfo Breiner Dairo Deiber
  Didier Édinson Éider Eliécer Emerson Estiven Fáber Fabio Franklin Heriberto
  Isidro Jhonatan Jhonny Kleiber Leonel Misael Nilson Ovidio Plinio Ronald
  Saúl Tomás Vladimir Wílfer Yair Yamid Christian Bryan Joaquín Evelio
  Abelardo Brandon
`);

export const WOMEN = words(`
  María Ana Luz Diana Andrea Paola Sandra Laura Carolina Leidy Marcela Claudia
  Patricia Daniela Alejandra Fernanda Martha Ángela Liliana Natalia Gloria
  Adriana Valentina Camila Milena Johana Tatiana Lina Jennifer Karen Paula
  Mónica Carmen Rosa Yuliana Viviana Lorena Katherine Jessica Érika Angie
  Sofía Isabel Luisa Juliana Elena Blanca Olga Nancy Yolanda Ximena Estefanía
  Vanessa Yesenia Yeimy Yenny Jenny Mayerly Marisol Maritza Nubia Nelly Deisy
  Dayana Derly Doris Edilma Elizabeth Esperanza Flor Gladys Ingrid Jazmín
  Kelly Lizeth Lucía Luzmila Manuela Mariana Marleny Melissa Miriam Nayibe
  Nidia Omaira Rocío Rubiela Ruth Sara Shirley Sonia Stella Tania Verónica
  Wendy Yadira Yamile Yaneth Yésica Yuri Zuleima Amparo Beatriz Cecilia
  Consuelo Cindy Eliana Geraldine Heidy Jimena Yurany
`);

export const SURNAMES = words(`
  Rodríguez Martínez García Gómez López González Hernández Sánchez Pérez
  Ramírez Díaz Torres Muñoz Rojas Moreno Vargas Ortiz Jiménez Castro Gutiérrez
  Álvarez Valencia Ruiz Suárez Herrera Romero Quintero Morales Giraldo
  Mosquera Rivera Arias Flórez Cardona Marín Castillo Medina Mejía Osorio
  Mendoza Cárdenas Guerrero Parra Ramos Restrepo Salazar Cortés Peña Acosta
  Zapata Ospina Vásquez Jaramillo Guzmán Molina Londoño Montoya Ríos Reyes
  Contreras Ortega Silva Rincón Córdoba Correa Mora Cruz Orozco Castaño
  Agudelo Escobar Velásquez Caicedo Murillo Castañeda Hurtado Palacios Delgado
  Méndez Henao Sierra Aguirre Vega Pineda Lozano Bedoya Rivas León Carvajal
  Calderón Franco Ávila Beltrán Duque Camacho Gil Arango Fernández Vélez
  Barrera Bernal Pacheco Espinosa Navarro Trujillo Patiño Acevedo Arboleda
  Benavides Blanco Bolaños Bonilla Buitrago Bustamante Caballero Cabrera Campo
  Cano Carrillo Chávez Cifuentes Cuéllar Daza Durán Echeverri Estrada Fajardo
  Figueroa Fonseca Forero Fuentes Galeano Gallego Galvis Garzón Gaviria Guerra
  Hoyos Ibarra Lara Loaiza Maldonado Márquez Meza Miranda Montaño Narváez
  Nieto Niño Núñez Ocampo Ochoa Ordóñez Padilla Páez Pardo Paredes Perdomo
  Pinzón Polo Porras Prieto Pulido Quiñones Quiroga Rangel Rentería Riascos
  Robles Roa Rueda Salas Salcedo Sandoval Serna Serrano Solano Soto Tovar
  Uribe Urrego Vanegas Vera Vergara Villa Villamizar Villegas Yepes Zambrano
  Zúñiga Zuluaga Abril Alarcón Alzate Amaya Angulo Aponte Araújo Arce Arévalo
  Aristizábal Ariza Arrieta Atehortúa Ayala Ballesteros Banguero Barbosa
  Barragán Barrios Bastidas Bautista Becerra Bermúdez Betancur Bohórquez
  Botero Bravo Burbano Cáceres Cadavid Camargo Cañas Carabalí Carmona Casas
  Ceballos Cerón Chacón Chaparro Charry Chica Collazos Cubillos Cuervo Cuesta
  Dávila Domínguez Duarte Erazo Escudero Espitia Estupiñán Gaitán Galindo
  Gamboa Garcés Granados Grisales Guarín Guevara Higuita Hincapié Holguín
  Hinestroza Ibáñez Idárraga Insuasty Ipuana Isaza Jaimes Jurado Lasso Leal
  Lizarazo Llanos Lugo Luna Machado Manrique Marulanda Mahecha Melo Mena
  Meneses Mercado Mesa Mina Monroy Monsalve Montenegro Montes Naranjo Noguera
  Novoa Ñáñez Obando Olaya Orjuela Oviedo Pabón Pantoja Peláez Peñaloza Perea
  Piedrahíta Pinilla Pinto Portilla Posada Poveda Puentes Puerta Pushaina
  Quiceno Quevedo Quiroz Rendón Rengifo Rico Rocha Rodas Roldán Rosero Rozo
  Rubio Saavedra Sáenz Salamanca Saldarriaga Salgado Sanabria Santos Sarmiento
  Segura Sepúlveda Tabares Tamayo Tapias Téllez Tobón Toro Triana Úsuga
  Valbuena Valderrama Valdés Vallejo Varela Velandia Velasco Vidal Villalba
  Villalobos Villamil Villarreal Viveros Yáñez Yela Zabala Zamora Zárate
  Zuleta
`);

/** Halves of the coined given names that give a real book its long tail. */
export const NAME_HEADS = words(`
  Yur Yor Yul Yeid Jhor Jhan Dar Deiv Duv Ed El Er Fer Gle Har Hei Jai Kei
  Lei Mar May Nor Neid Os Ro Sir Ul Wil Wen Zul
`);
export const NAME_TAILS = words(`
  leidy ley lenis lady mary nelly anis ibeth elis ency aldo ison inson ner
  ber mer ney vis nando edis lan man iana ineth eider isney
`);
