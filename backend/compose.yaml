# The server on PostgreSQL, behind Caddy for HTTPS. Set DOMAIN and POSTGRES_PASSWORD, for example in backend/.env.
services:
  database:
    image: postgres:15
    restart: unless-stopped
    environment:
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: [CMD, pg_isready, -h, 127.0.0.1, -U, postgres]
      interval: 5s
      retries: 12

  server:
    build:
      context: ..
      dockerfile: backend/Dockerfile
    restart: unless-stopped
    environment:
      DATABASE_URL: postgres://postgres@database/postgres
      PGPASSWORD: ${POSTGRES_PASSWORD}
      # The server publishes no port, so the proxy is the only private address that calls it.
      TRUSTED_PROXIES: uniquelocal
    depends_on:
      database:
        condition: service_healthy

  proxy:
    image: caddy:2
    restart: unless-stopped
    command: [caddy, reverse-proxy, --from, '${DOMAIN:?Set DOMAIN}', --to, 'server:8787']
    ports:
      - '80:80'
      - '443:443'
    volumes:
      - certificates:/data
    depends_on:
      - server

volumes:
  database:
  certificates:
