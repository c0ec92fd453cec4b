package api

import (
	"strconv"

	"github.com/gin-gonic/gin"
)

// setContentLength spares a JSON body over 2 KB the chunked encoding, whose terminator costs another system call.
func setContentLength(c *gin.Context) {
	c.Writer = contentLengthWriter{c.Writer}
}

// contentLengthWriter relies on every operation writing its JSON body in one call.
type contentLengthWriter struct {
	gin.ResponseWriter
}

func (w contentLengthWriter) Write(body []byte) (int, error) {
	if header := w.Header(); header.Get("Content-Type") == "application/json" {
		header.Set("Content-Length", strconv.Itoa(len(body)))
	}
	return w.ResponseWriter.Write(body)
}
